import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import type { Salon, Team } from '../../../contracts/salons';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { ListSkeleton } from '../../ui/Skeleton';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  salon: Salon;
  team: UseQueryResult<Team>;
}

export function MemberList({ salon, team }: MemberListProps): ReactElement {
  if (team.data) {
    return (
      <ListGroup label="Team">
        {team.data.members.map(member => (
          <MemberRow key={member.id} member={member} salon={salon} />
        ))}
      </ListGroup>
    );
  }
  if (team.error) {
    return (
      <Notice
        tone="danger"
        title="Your team didn’t load"
        message={getUserMessage(team.error)}
        actions={[{ label: 'Try again', onPress: team.refetch }]}
      />
    );
  }
  return (
    <ListGroup label="Team">
      <ListSkeleton rowCount={salon.memberIds.length} />
    </ListGroup>
  );
}
