import { endOfDay } from 'date-fns/endOfDay';
import { isFuture } from 'date-fns/isFuture';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import * as logger from 'firebase-functions/logger';
import ky from 'ky';
import { z } from 'zod';
import {
  isRegistryState,
  normalizeLicenseNumber,
  type RegistryState,
} from '../../../contracts/licenses';
import { describeRequestError } from './describeRequestError';
import { isSameBusinessName, isSamePersonName } from './licenseNames';
import type { LicenseQuery, LicenseRegistry } from './LicenseRegistry';
import { SODA_DATASETS, type LicenseRecord, type SodaDataset } from './sodaDatasets';

export const SODA_BASE_URLS: Record<RegistryState, string> = {
  TX: 'https://data.texas.gov',
  NY: 'https://data.ny.gov',
  CT: 'https://data.ct.gov',
};

/** SODA answers 202 while a query is still running. */
const QUERY_PENDING_STATUS = 202;

export interface SodaSettings {
  baseUrls: Record<RegistryState, string>;
  /** Optional. Raises the registries' rate limits. */
  appToken?: string;
  /** Applies to each check, including its retry. */
  timeoutMs?: number;
}

function quoteSoqlString(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

/** A license is valid through its expiration date. A missing or invalid date is not valid. */
function isUnexpired(expirationDate: string): boolean {
  const date = expirationDate.includes('/')
    ? parse(expirationDate, 'M/d/yyyy', new Date())
    : parseISO(expirationDate);
  return isFuture(endOfDay(date));
}

function isMatchingRecord(
  record: LicenseRecord,
  dataset: SodaDataset,
  query: LicenseQuery,
): boolean {
  const isPersonalMatch =
    dataset.personalTypes.includes(record.licenseType) &&
    isSamePersonName(query.holderName, record.holderName);
  const isEstablishmentMatch =
    query.businessName !== null &&
    dataset.establishmentTypes.includes(record.licenseType) &&
    isSameBusinessName(query.businessName, record.businessName);
  return (
    record.licenseNumber === normalizeLicenseNumber(query.licenseNumber) &&
    (isPersonalMatch || isEstablishmentMatch) &&
    record.isActive &&
    isUnexpired(record.expirationDate)
  );
}

export function createSodaRegistry({
  baseUrls,
  appToken,
  timeoutMs = 6000,
}: SodaSettings): LicenseRegistry {
  const client = ky.create({
    headers: appToken ? { 'X-App-Token': appToken } : {},
    retry: { limit: 1, maxRetryAfter: 1000 },
    // An afterResponse hook would clone the response, and on Node 20 aborting a request whose clone
    // was cancelled raises an unhandled rejection. A pending query is retried as a 503 instead.
    fetch: async (input, init) => {
      const response = await fetch(input, init);
      return response.status === QUERY_PENDING_STATUS
        ? new Response(null, { status: 503 })
        : response;
    },
  });

  return {
    async checkLicense(query) {
      if (!isRegistryState(query.state)) {
        return 'unavailable';
      }
      const dataset = SODA_DATASETS[query.state];
      const url = `${baseUrls[query.state]}/resource/${dataset.id}.json`;
      const quotedNumber = quoteSoqlString(normalizeLicenseNumber(query.licenseNumber));
      const searchParams = { $where: `${dataset.numberColumn}=${quotedNumber}` };
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const rows = await client.get(url, { searchParams, signal }).json();
        const records = z.array(dataset.rowSchema).parse(rows);
        return records.some(record => isMatchingRecord(record, dataset, query)) ? 'pass' : 'fail';
      } catch (error) {
        const reason = signal.aborted
          ? `timeout after ${timeoutMs} ms`
          : describeRequestError(error);
        logger.warn(`${query.state} license registry request failed: ${reason}`);
        return 'unavailable';
      }
    },
  };
}
