import { DEMO_ADDRESS } from '../shippingRates';
import { addressFormSchema } from './addressForm';

test.each([
  [{ region: ' texas ' }, { region: 'TX' }],
  [{ region: 'd.c.' }, { region: 'DC' }],
  [{ street: ' 100   Example St ' }, { street: '100 Example St' }],
  [{ postalCode: '78701-1234' }, { postalCode: '78701-1234' }],
  [{ country: 'CA', region: 'ON', postalCode: 'm5v 2t6' }, { postalCode: 'M5V 2T6' }],
  [
    { country: 'GB', region: '', postalCode: 'n1 9gu' },
    { region: '', postalCode: 'N1 9GU' },
  ],
])('reads %j as %j', (fields, expected) => {
  expect(addressFormSchema.parse({ ...DEMO_ADDRESS, ...fields })).toMatchObject(expected);
});

test.each([
  [{ recipient: '  ' }, 'recipient'],
  [{ street: 'a'.repeat(101) }, 'street'],
  [{ region: 'Texsa' }, 'region'],
  [{ postalCode: '787' }, 'postalCode'],
  [{ country: 'CA', region: '', postalCode: 'M5V 2T6' }, 'region'],
  [{ country: 'XX' }, 'country'],
  [{ country: 'constructor' }, 'country'],
])('refuses case %# at its field', (fields, expectedField) => {
  const { error } = addressFormSchema.safeParse({ ...DEMO_ADDRESS, ...fields });

  expect(error.issues.map(issue => issue.path[0])).toEqual([expectedField]);
});
