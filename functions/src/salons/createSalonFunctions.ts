import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  getTeam,
  inviteMember,
  leaveSalon,
  removeMember,
  renameSalon,
  switchSalon,
  transferOwnership,
} from '../../../contracts/salons';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { handleGetTeam } from './getTeam';
import {
  handleAcceptInvitation,
  handleCancelInvitation,
  handleDeclineInvitation,
} from './invitationHandlers';
import { handleInviteMember } from './sendInvitation';
import {
  handleLeaveSalon,
  handleRemoveMember,
  handleRenameSalon,
  handleSwitchSalon,
  handleTransferOwnership,
} from './teamHandlers';

export function createSalonFunctions(getServices: GetServices): FunctionGroup {
  return {
    getTeam: createCallable(getServices, getTeam, handleGetTeam),
    renameSalon: createCallable(getServices, renameSalon, handleRenameSalon),
    inviteMember: createCallable(getServices, inviteMember, handleInviteMember),
    cancelInvitation: createCallable(getServices, cancelInvitation, handleCancelInvitation),
    acceptInvitation: createCallable(getServices, acceptInvitation, handleAcceptInvitation),
    declineInvitation: createCallable(getServices, declineInvitation, handleDeclineInvitation),
    removeMember: createCallable(getServices, removeMember, handleRemoveMember),
    transferOwnership: createCallable(getServices, transferOwnership, handleTransferOwnership),
    leaveSalon: createCallable(getServices, leaveSalon, handleLeaveSalon),
    switchSalon: createCallable(getServices, switchSalon, handleSwitchSalon),
  };
}
