import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { templateSchema } from '../../../contracts/templates';
import { PagedList } from '../../core/components/PagedList';
import { useOwnDocumentsQuery } from '../../core/firebase/useOwnDocumentsQuery';
import { usePagedQuery } from '../../core/firebase/usePagedQuery';
import { useAccess } from '../../core/session/sessionHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TemplateCard } from './TemplateCard';
import { TemplatesLockedState } from './TemplatesLockedState';

function TemplateList(): ReactElement {
  const navigation = useNavigation();
  const templates = usePagedQuery(useOwnDocumentsQuery('templates', 'updatedAt'), templateSchema);
  return (
    <PagedList
      result={templates}
      errorTitle="Templates didn’t load"
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No templates yet"
          message="Save an order, your bag or a Quick Order as a template, then rebuild it in one tap."
          action={{ label: 'See your orders', onPress: () => navigation.navigate('Orders') }}
        />
      }
      renderItem={template => <TemplateCard template={template} />}
    />
  );
}

export function TemplatesScreen(): ReactElement {
  const isPro = useAccess() === 'pro';
  return <Screen title="Templates">{isPro ? <TemplateList /> : <TemplatesLockedState />}</Screen>;
}
