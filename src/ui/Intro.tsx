import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface IntroProps {
  icon?: IconName;
  title: string;
  message?: string;
}

/** The opening of a form or a status screen. */
export function Intro({ icon, title, message }: IntroProps): ReactElement {
  return (
    <Column gap="lg">
      {icon && <IconTile icon={icon} size={64} />}
      <Column gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </Column>
    </Column>
  );
}
