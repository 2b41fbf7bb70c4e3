import type { ServerServices } from '../../functions/src/services/ServerServices';
import { TEST_ACCOUNTS } from '../testAccounts';
import { createAccount } from './createAccount';
import { seedApplications } from './seedApplications';
import { seedClients } from './seedClients';
import type { SeededUsers } from './SeededUsers';
import { seedOrders } from './seedOrders';
import { seedTeam } from './seedTeam';

export async function seedTestAccounts(services: ServerServices): Promise<void> {
  const entries = await Promise.all(
    Object.entries(TEST_ACCOUNTS).map(async ([name, options]) => [
      name,
      await createAccount(options),
    ]),
  );
  const users = Object.fromEntries(entries) as SeededUsers;
  await seedTeam(services, users);
  await Promise.all([
    seedApplications(services, users),
    seedOrders(services, users),
    seedClients(services, users),
  ]);
}
