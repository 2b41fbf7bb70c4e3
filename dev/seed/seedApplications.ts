import type { ServerServices } from '../../functions/src/services/ServerServices';
import type { SeededUsers } from './SeededUsers';

export async function seedApplications(
  services: ServerServices,
  users: SeededUsers,
): Promise<void> {
  void [services, users];
}
