import type { ReactElement } from 'react';
import { ROLE_REQUIREMENTS } from '../../../contracts/applicationRoles';
import type { ApplicationDetails } from '../../../contracts/applications';
import { ROLE_LABELS } from '../../../contracts/users';
import { Column } from '../../ui/Stack';
import { SummaryRow } from '../../ui/SummaryRow';
import { COUNTRIES, getRegionName, US_STATES } from './regions';

export function DetailRows({ details }: { details: ApplicationDetails }): ReactElement {
  const { role, country, state, applicantName, businessName, licenseNumber } = details;
  const { businessNameLabel } = ROLE_REQUIREMENTS[role];
  return (
    <Column gap="xs">
      <SummaryRow label="Role" value={ROLE_LABELS[role]} />
      <SummaryRow label="Name" value={applicantName} />
      {businessNameLabel !== null && businessName !== null && (
        <SummaryRow label={businessNameLabel} value={businessName} />
      )}
      <SummaryRow label="Country" value={getRegionName(COUNTRIES, country)} />
      {state !== null && <SummaryRow label="State" value={getRegionName(US_STATES, state)} />}
      {licenseNumber !== null && <SummaryRow label="License" value={licenseNumber} />}
    </Column>
  );
}
