import type { ReactElement } from 'react';
import { hasProAccess, ROLE_LABELS, type ProStatus, type User } from '../../../contracts/users';
import { useProAccessAction } from '../../core/components/LockedState';
import { useUser } from '../../core/session/sessionHooks';
import { ListRow } from '../../ui/ListGroup';
import { Tag, type TagTone } from '../../ui/Tag';

interface StatusSummary {
  description: string;
  tag?: { label: string; tone: TagTone };
}

const SETTING_UP: StatusSummary = { description: 'Setting up your account' };

const STATUS_SUMMARIES: Record<ProStatus, StatusSummary> = {
  none: { description: 'Apply for your own prices' },
  submitted: { description: 'Checking your application' },
  in_review: { description: 'Your application is in review' },
  needs_info: { description: 'We need more from you', tag: { label: 'To do', tone: 'warning' } },
  auto_verified: SETTING_UP,
  approved: SETTING_UP,
  rejected: { description: 'Not approved. See why' },
};

function getStatusSummary(user: User | null): StatusSummary {
  if (user && hasProAccess(user)) {
    return {
      description: user.role === 'none' ? 'Approved' : ROLE_LABELS[user.role],
      tag: { label: 'Active', tone: 'success' },
    };
  }
  return STATUS_SUMMARIES[user?.proStatus ?? 'none'];
}

export function ProAccessRow(): ReactElement {
  const { description, tag } = getStatusSummary(useUser());
  const { onPress } = useProAccessAction();
  return (
    <ListRow
      icon="check-decagram-outline"
      title="Pro Access"
      description={description}
      trailing={tag && <Tag {...tag} />}
      onPress={onPress}
    />
  );
}
