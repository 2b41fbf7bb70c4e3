import type { AccountOptions } from './seed/createAccount';

/** The seeded logins. Their codes arrive in the dev console's inbox. */
export const TEST_ACCOUNTS = {
  owner: {
    description: 'Approved salon owner with a team, orders, templates and clients',
    email: 'owner@weftline.test',
    displayName: 'Demo Owner',
    role: 'salon_owner',
    proStatus: 'approved',
  },
  teammate: {
    description: 'Approved stylist in the owner’s salon',
    email: 'teammate@weftline.test',
    displayName: 'Demo Teammate',
    proStatus: 'approved',
    salonName: 'Demo Teammate’s studio',
  },
  stylist: {
    description: 'Approved solo stylist with no history',
    email: 'stylist@weftline.test',
    proStatus: 'approved',
    salonName: 'Demo Studio',
  },
  distributor: {
    description: 'Approved distributor on a price list 15% lower',
    email: 'distributor@weftline.test',
    displayName: 'Demo Distributor',
    role: 'distributor',
    proStatus: 'approved',
    salonName: 'Demo Supply',
    discountPercent: 15,
  },
  newcomer: {
    description: 'Signed in, has not applied',
    email: 'new@weftline.test',
    displayName: '',
  },
  inReview: {
    description: 'Student whose application is in review',
    email: 'review@weftline.test',
    displayName: 'Demo Student',
  },
  needsInfo: {
    description: 'Applicant who was asked for more information',
    email: 'needs-info@weftline.test',
    displayName: 'Demo Applicant',
  },
  rejected: {
    description: 'Applicant who was rejected',
    email: 'rejected@weftline.test',
    displayName: 'Demo Applicant',
  },
} satisfies Record<string, AccountOptions & { description: string }>;

export type TestAccountName = keyof typeof TEST_ACCOUNTS;
