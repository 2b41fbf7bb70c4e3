import type { ProRole } from './users';

/** The only country with supported license registries, and the only one that is asked for a state. */
export const REGISTRY_COUNTRY = 'US';

interface RoleRequirements {
  description: string;
  /** `null` when the role is not asked for a business name. */
  businessNameLabel: string | null;
  /** `null` when the role is not asked for a license number. */
  license: { label: string; acceptsEstablishment: boolean } | null;
  evidenceTitle: string;
  evidenceDescription: string;
}

/** What each role is asked for. The form and the server both follow this table. */
export const ROLE_REQUIREMENTS: Record<ProRole, RoleRequirements> = {
  stylist: {
    description: 'I work in a salon or on my own',
    businessNameLabel: null,
    license: { label: 'License number', acceptsEstablishment: false },
    evidenceTitle: 'Add your license',
    evidenceDescription:
      'A photo or PDF of your cosmetology license. No licensing where you work? Add your diploma or certificate.',
  },
  salon_owner: {
    description: 'I run a salon or studio',
    businessNameLabel: 'Salon name',
    license: { label: 'Personal or salon license number', acceptsEstablishment: true },
    evidenceTitle: 'Add your license',
    evidenceDescription:
      'A photo or PDF of your own license or your salon’s. No licensing where you work? Add your business registration.',
  },
  distributor: {
    description: 'I supply salons and stylists',
    businessNameLabel: 'Business name',
    license: null,
    evidenceTitle: 'Add your business registration',
    evidenceDescription: 'A photo or PDF of your registration or resale certificate.',
  },
  student: {
    description: 'I’m enrolled in a cosmetology program',
    businessNameLabel: null,
    license: null,
    evidenceTitle: 'Add proof of enrollment',
    evidenceDescription:
      'A photo or PDF of your enrollment letter or current student ID. You don’t need a license.',
  },
  school: {
    description: 'I buy for a school or academy',
    businessNameLabel: 'School name',
    license: null,
    evidenceTitle: 'Add your accreditation',
    evidenceDescription: 'A photo or PDF of your school’s accreditation certificate.',
  },
};
