import type { User } from '../../contracts/users';
import type { TestAccountName } from '../testAccounts';

export type SeededUsers = Record<TestAccountName, User>;
