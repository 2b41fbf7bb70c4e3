import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ROLE_REQUIREMENTS } from '../../../contracts/applicationRoles';
import { PRO_ROLES, ROLE_LABELS, type ProRole } from '../../../contracts/users';
import { Button } from '../../ui/Button';
import { ChoiceCard } from '../../ui/ChoiceCard';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Intro } from '../../ui/Intro';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { StepScreen, type StepProps } from './StepScreen';

const ROLE_ICONS: Record<ProRole, IconName> = {
  stylist: 'content-cut',
  salon_owner: 'storefront-outline',
  distributor: 'truck-outline',
  student: 'school-outline',
  school: 'bank-outline',
};

export function RoleStep({ draft }: StepProps): ReactElement {
  const { answerStore } = draft;
  const selectedRole = useStore(answerStore, ({ role }) => role);
  return (
    <StepScreen
      draft={draft}
      footer={
        <Button
          label="Continue"
          isDisabled={selectedRole === null}
          onPress={() => answerStore.setState({ step: 'country' })}
        />
      }
    >
      <ScrollContent>
        <Intro
          title="What do you do?"
          message="Pro Access unlocks your own prices, Quick Order and client records."
        />
        <Column role="radiogroup" aria-label="Role" gap="sm">
          {PRO_ROLES.map(role => (
            <ChoiceCard
              key={role}
              title={ROLE_LABELS[role]}
              description={ROLE_REQUIREMENTS[role].description}
              isSelected={role === selectedRole}
              onPress={() => answerStore.setState({ role })}
              trailing={<IconTile icon={ROLE_ICONS[role]} />}
            />
          ))}
        </Column>
      </ScrollContent>
    </StepScreen>
  );
}
