import type { ServerServices } from '../../functions/src/services/ServerServices';
import { joinSalon } from './joinSalon';
import type { SeededUsers } from './SeededUsers';

export function seedTeam(services: ServerServices, users: SeededUsers): Promise<void> {
  return joinSalon(services, users.owner, users.teammate);
}
