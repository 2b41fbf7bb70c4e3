import type { TeamMember } from '../../../contracts/salons';
import type { ScreenMap } from '../../core/navigation';
import { InviteMemberScreen } from './InviteMemberScreen';
import { RenameSalonScreen } from './RenameSalonScreen';
import { SalonScreen } from './SalonScreen';
import { TeamMemberScreen } from './TeamMemberScreen';

export type SalonRoutes = {
  Salon: undefined;
  RenameSalon: { name: string };
  InviteMember: undefined;
  TeamMember: { member: TeamMember };
};

export const salonScreens: ScreenMap<SalonRoutes> = {
  Salon: SalonScreen,
  RenameSalon: RenameSalonScreen,
  InviteMember: InviteMemberScreen,
  TeamMember: TeamMemberScreen,
};
