import { z } from 'zod';
import type { RegistryState } from '../../../contracts/licenses';

export interface LicenseRecord {
  licenseNumber: string;
  licenseType: string;
  holderName: string;
  businessName: string;
  /** ISO 8601 or M/D/YYYY. */
  expirationDate: string;
  isActive: boolean;
}

export interface SodaDataset {
  id: string;
  numberColumn: string;
  personalTypes: string[];
  establishmentTypes: string[];
  rowSchema: z.ZodType<LicenseRecord>;
}

/** SODA omits a column whose value is null. */
const nullableColumnSchema = z.string().default('');

const texasDataset: SodaDataset = {
  id: '7358-krk7',
  numberColumn: 'license_number',
  personalTypes: ['Cosmetology Operator', 'Cosmetology Hair Weaving Specialist'],
  establishmentTypes: ['Full Service Establishment', 'Mini Establishment'],
  rowSchema: z
    .object({
      license_number: z.string(),
      license_type: nullableColumnSchema,
      owner_name: nullableColumnSchema,
      business_name: nullableColumnSchema,
      license_expiration_date_mmddccyy: nullableColumnSchema,
    })
    .transform(row => ({
      licenseNumber: row.license_number,
      licenseType: row.license_type,
      holderName: row.owner_name,
      businessName: row.business_name,
      expirationDate: row.license_expiration_date_mmddccyy,
      // The dataset has no status column.
      isActive: true,
    })),
};

const newYorkDataset: SodaDataset = {
  id: 'ucu3-8265',
  numberColumn: 'license_number',
  personalTypes: [
    'Appearance Enhancement Operator - Cosmetology',
    'Appearance Enhancement Operator - Natural Hair Styling',
  ],
  establishmentTypes: [],
  rowSchema: z
    .object({
      license_number: z.string(),
      license_type: nullableColumnSchema,
      license_holder_name: nullableColumnSchema,
      license_expiration_date: nullableColumnSchema,
    })
    .transform(row => ({
      licenseNumber: row.license_number,
      licenseType: row.license_type,
      holderName: row.license_holder_name,
      businessName: '',
      expirationDate: row.license_expiration_date,
      // The dataset lists active licenses only.
      isActive: true,
    })),
};

const connecticutDataset: SodaDataset = {
  id: 'ngch-56tr',
  numberColumn: 'credentialnumber',
  personalTypes: ['Hairdresser/Cosmetician'],
  establishmentTypes: [],
  rowSchema: z
    .object({
      credentialnumber: z.string(),
      credential: nullableColumnSchema,
      name: nullableColumnSchema,
      status: nullableColumnSchema,
      expirationdate: nullableColumnSchema,
    })
    .transform(row => ({
      licenseNumber: row.credentialnumber,
      licenseType: row.credential,
      holderName: row.name,
      businessName: '',
      expirationDate: row.expirationdate,
      isActive: row.status === 'ACTIVE',
    })),
};

export const SODA_DATASETS: Record<RegistryState, SodaDataset> = {
  TX: texasDataset,
  NY: newYorkDataset,
  CT: connecticutDataset,
};
