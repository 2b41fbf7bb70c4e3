import { applicationDetailsSchema } from './applications';

const STYLIST = {
  role: 'stylist',
  country: 'US',
  state: 'TX',
  applicantName: 'Demo Stylist',
  businessName: '',
  licenseNumber: '1234567',
};

function listInvalidFields(overrides) {
  const { error } = applicationDetailsSchema.safeParse({ ...STYLIST, ...overrides });
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

it.each([
  ['a US stylist without a license number', { licenseNumber: '' }, ['licenseNumber']],
  ['a stylist elsewhere without one', { country: 'GB', licenseNumber: '' }, []],
  ['a US student without one', { role: 'student', licenseNumber: '' }, []],
  ['a license number without a digit', { licenseNumber: 'n/a' }, ['licenseNumber']],
  ['a US applicant without a state', { state: '' }, ['state']],
  ['a blank name', { applicantName: '  ' }, ['applicantName']],
  ['a salon owner without a business name', { role: 'salon_owner' }, ['businessName']],
  ['a distributor without a business name', { role: 'distributor' }, ['businessName']],
  ['a school without a name', { role: 'school' }, ['businessName']],
])('validates %s', (_description, overrides, expectedFields) => {
  expect(listInvalidFields(overrides)).toEqual(expectedFields);
});

it('normalizes a typed name and license number', () => {
  const input = { ...STYLIST, applicantName: ' Demo   Stylist ', licenseNumber: '# aec–00 1' };

  expect(applicationDetailsSchema.parse(input)).toMatchObject({
    applicantName: 'Demo Stylist',
    licenseNumber: 'AEC-001',
  });
});

it('drops the fields that the role and country are not asked for', () => {
  const input = { ...STYLIST, role: 'student', country: 'GB', businessName: 'Demo Salon' };

  expect(applicationDetailsSchema.parse(input)).toMatchObject({
    state: null,
    businessName: null,
    licenseNumber: null,
  });
});
