import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Template } from '../../../contracts/templates';
import { describeLines } from './describeLines';
import { RestockCard } from './RestockCard';

export function TemplateCard({ template }: { template: Template }): ReactElement {
  const navigation = useNavigation();
  return (
    <RestockCard
      title={template.name}
      description={describeLines(template.lines)}
      lines={template.lines}
      actionLabel="Rebuild bag"
      onOpen={() => navigation.navigate('Template', { template })}
    />
  );
}
