import { format, parseISO } from 'date-fns';
import { Hono } from 'hono';
import { z } from 'zod';
import type { RegistryState } from '../../../contracts/licenses';
import { injectFaults, type FaultRegistry } from '../faults';
import { DEMO_LICENSES, registryLicenseSchema } from './demoLicenses';

type StoredLicense = z.output<typeof registryLicenseSchema>;

const STATES_BY_RESOURCE: Record<string, RegistryState> = {
  '7358-krk7.json': 'TX',
  'ucu3-8265.json': 'NY',
  'ngch-56tr.json': 'CT',
};

/** The only SoQL that the fake accepts: `column='text'`, with each quote in the text doubled. */
const WHERE_PATTERN = /^(\w+)='((?:[^']|'')*)'$/;

/** Formats `license` as its state publishes it. */
function formatRow(license: StoredLicense): Record<string, string | undefined> {
  const holderName = license.holderName.toUpperCase();
  const expirationTimestamp = `${license.expirationDate}T00:00:00.000`;
  switch (license.state) {
    case 'TX':
      return {
        license_number: license.licenseNumber,
        license_type: license.licenseType ?? 'Cosmetology Operator',
        owner_name: holderName.replace(/^([^,]+) ([^ ,]+)$/, '$2, $1'),
        business_name: license.businessName?.toUpperCase(),
        license_expiration_date_mmddccyy: format(parseISO(license.expirationDate), 'MM/dd/yyyy'),
      };
    case 'NY':
      return {
        license_number: license.licenseNumber,
        license_type: license.licenseType ?? 'Appearance Enhancement Operator - Cosmetology',
        license_holder_name: holderName,
        license_expiration_date: expirationTimestamp,
      };
    case 'CT':
      return {
        credentialnumber: license.licenseNumber,
        credential: license.licenseType ?? 'Hairdresser/Cosmetician',
        name: holderName,
        status: license.status,
        expirationdate: expirationTimestamp,
      };
  }
}

/** Serves the three states' SODA datasets under one base URL. */
export function createRegistryServer(faults: FaultRegistry): Hono {
  const licenses = z.array(registryLicenseSchema).parse(Object.values(DEMO_LICENSES));
  const app = new Hono();

  app.get('/resource/:resource', injectFaults(faults, 'registry'), context => {
    const state = STATES_BY_RESOURCE[context.req.param('resource')];
    if (!state) {
      return context.json({ error: true, code: 'dataset.missing' }, 404);
    }
    const [, column, quotedValue] = WHERE_PATTERN.exec(context.req.query('$where') ?? '') ?? [];
    if (column === undefined || quotedValue === undefined) {
      return context.json({ error: true, code: 'query.compiler.malformed' }, 400);
    }
    const rows = licenses.filter(license => license.state === state).map(formatRow);
    return context.json(rows.filter(row => row[column] === quotedValue.replaceAll("''", "'")));
  });

  app.post('/records', async context => {
    const result = registryLicenseSchema.safeParse(await context.req.json().catch(() => null));
    if (!result.success) {
      return context.text(z.prettifyError(result.error), 400);
    }
    licenses.push(result.data);
    return context.json(result.data, 201);
  });

  return app;
}
