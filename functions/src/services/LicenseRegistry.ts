export interface LicenseQuery {
  /** Two-letter US state code. */
  state: string;
  licenseNumber: string;
  holderName: string;
  /** When set, an establishment license in this name also passes. */
  businessName: string | null;
}

export type LicenseCheckResult = 'pass' | 'fail' | 'unavailable';

export interface LicenseRegistry {
  /** Never rejects: a timeout, an invalid reply or an unsupported state is `unavailable`. */
  checkLicense(query: LicenseQuery): Promise<LicenseCheckResult>;
}
