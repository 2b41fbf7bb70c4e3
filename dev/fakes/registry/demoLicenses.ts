import { z } from 'zod';
import { REGISTRY_STATES } from '../../../contracts/licenses';

/** The body of `POST /records`. With only the required fields, it is a valid stylist's license. */
export const registryLicenseSchema = z.object({
  state: z.enum(REGISTRY_STATES),
  licenseNumber: z.string().min(1),
  holderName: z.string().min(1),
  businessName: z.string().optional(),
  /** Defaults to the state's cosmetology license. */
  licenseType: z.string().optional(),
  expirationDate: z.iso.date().default('2099-12-31'),
  /** Only Connecticut publishes a status. */
  status: z.string().default('ACTIVE'),
});
export type RegistryLicense = z.input<typeof registryLicenseSchema>;

const holderName = 'Demo Stylist';

export const DEMO_LICENSES = {
  texas: { state: 'TX', licenseNumber: '9000001', holderName },
  newYork: { state: 'NY', licenseNumber: 'AEC-00-00001', holderName },
  connecticut: { state: 'CT', licenseNumber: '900001', holderName },
  expired: { state: 'TX', licenseNumber: '9000002', holderName, expirationDate: '2020-01-31' },
  wrongType: {
    state: 'TX',
    licenseNumber: '9000003',
    holderName,
    licenseType: 'Master Electrician',
  },
  inactive: { state: 'CT', licenseNumber: '900002', holderName, status: 'INACTIVE' },
  establishment: {
    state: 'TX',
    licenseNumber: '9000004',
    holderName: 'Demo Owner',
    businessName: 'Demo Salon LLC',
    licenseType: 'Full Service Establishment',
  },
} satisfies Record<string, RegistryLicense>;
