import { format } from 'date-fns';
import { Hono } from 'hono';
import { FaultRegistry } from '../../../dev/fakes/faults';
import { createRegistryServer } from '../../../dev/fakes/registry/createRegistryServer';
import { DEMO_LICENSES } from '../../../dev/fakes/registry/demoLicenses';
import { serveOnLoopback } from '../../../dev/fakes/serveOnLoopback';
import { createSodaRegistry } from './sodaRegistry';

const { texas, newYork, establishment } = DEMO_LICENSES;

const TEXAS_ROW = {
  license_number: texas.licenseNumber,
  license_type: 'Cosmetology Operator',
  owner_name: 'STYLIST, DEMO',
  license_expiration_date_mmddccyy: '12/31/2099',
};

let faults;
let server;
/** When set, answers in place of the fake. */
let handleRequest;

function checkLicense(query, settings = {}) {
  const baseUrls = { TX: server.url, NY: server.url, CT: server.url };
  return createSodaRegistry({ baseUrls, ...settings }).checkLicense({
    businessName: null,
    ...query,
  });
}

function addLicense(license) {
  return fetch(`${server.url}/records`, { method: 'POST', body: JSON.stringify(license) });
}

beforeEach(async () => {
  faults = new FaultRegistry();
  handleRequest = undefined;
  const app = new Hono()
    .use(async (context, next) => (handleRequest ? handleRequest(context) : next()))
    .route('/', createRegistryServer(faults));
  server = await serveOnLoopback(app);
});

afterEach(() => server.close());

describe('a personal license', () => {
  it.each(['texas', 'newYork', 'connecticut'])('passes in %s', async name => {
    expect(await checkLicense(DEMO_LICENSES[name])).toBe('pass');
  });

  it.each(['expired', 'wrongType', 'inactive'])('fails when %s', async name => {
    expect(await checkLicense(DEMO_LICENSES[name])).toBe('fail');
  });

  it('fails for an unknown number', async () => {
    expect(await checkLicense({ ...texas, licenseNumber: '1' })).toBe('fail');
  });

  it('fails for another holder', async () => {
    expect(await checkLicense({ ...texas, holderName: 'Other Stylist' })).toBe('fail');
  });

  it('passes with a number typed in lowercase with spaces and dashes', async () => {
    expect(await checkLicense({ ...newYork, licenseNumber: ' #aec–00- 00001 ' })).toBe('pass');
  });

  it('passes on its expiration date', async () => {
    const license = { ...newYork, licenseNumber: '7' };
    await addLicense({ ...license, expirationDate: format(new Date(), 'yyyy-MM-dd') });

    expect(await checkLicense(license)).toBe('pass');
  });

  it('passes when another license type has the same number', async () => {
    await addLicense({ ...texas, licenseNumber: DEMO_LICENSES.wrongType.licenseNumber });

    expect(await checkLicense(DEMO_LICENSES.wrongType)).toBe('pass');
  });

  it('fails when the name and the type agree on different rows', async () => {
    const { licenseNumber } = DEMO_LICENSES.wrongType;
    await addLicense({ state: 'TX', licenseNumber, holderName: 'Other Holder' });

    expect(await checkLicense(DEMO_LICENSES.wrongType)).toBe('fail');
  });

  it.each([
    ['1/2/2099', 'pass'],
    ['2099-01-02', 'pass'],
    ['1/2/2020', 'fail'],
    ['unknown', 'fail'],
    [undefined, 'fail'],
  ])('with expiration date %s is a %s', async (date, expectedResult) => {
    handleRequest = context =>
      context.json([{ ...TEXAS_ROW, license_expiration_date_mmddccyy: date }]);

    expect(await checkLicense(texas)).toBe(expectedResult);
  });

  it('fails when the registry returns a row with another number', async () => {
    handleRequest = context => context.json([{ ...TEXAS_ROW, license_number: '1' }]);

    expect(await checkLicense(texas)).toBe('fail');
  });
});

describe('an establishment license', () => {
  it('passes for its business name', async () => {
    expect(await checkLicense({ ...establishment, businessName: 'Demo Salon' })).toBe('pass');
  });

  it('fails for another business name', async () => {
    expect(await checkLicense({ ...establishment, businessName: 'Other Salon' })).toBe('fail');
  });

  it('fails without a business name', async () => {
    expect(await checkLicense({ ...establishment, businessName: null })).toBe('fail');
  });
});

describe('the request', () => {
  it('quotes the license number', async () => {
    const license = { ...texas, licenseNumber: "1'&2" };
    await addLicense(license);

    expect(await checkLicense(license)).toBe('pass');
  });

  it('carries the app token', async () => {
    handleRequest = jest.fn(context => context.json([]));
    await checkLicense(texas, { appToken: 'test-token' });

    expect(handleRequest.mock.calls[0][0].req.header('x-app-token')).toBe('test-token');
  });

  it('is retried after status 202', async () => {
    handleRequest = context => {
      handleRequest = undefined;
      return context.json([], 202);
    };

    expect(await checkLicense(texas)).toBe('pass');
  });

  it('is retried after status 429', async () => {
    faults.add({ service: 'registry', mode: 'throttle', remainingCount: 1 });

    expect(await checkLicense(texas)).toBe('pass');
  });
});

describe('the result is unavailable', () => {
  it.each(['error', 'throttle', 'nonsense'])('on fault %s', async mode => {
    faults.add({ service: 'registry', mode });

    expect(await checkLicense(texas)).toBe('unavailable');
  });

  it('after the timeout', async () => {
    faults.add({ service: 'registry', mode: 'hang' });

    expect(await checkLicense(texas, { timeoutMs: 100 })).toBe('unavailable');
  });

  it('when the response body never ends', async () => {
    handleRequest = context =>
      context.body(new ReadableStream({ start: stream => stream.enqueue(Buffer.from('[')) }));

    expect(await checkLicense(texas, { timeoutMs: 300 })).toBe('unavailable');
  });

  it('when the status stays 202', async () => {
    handleRequest = context => context.json([], 202);

    expect(await checkLicense(texas)).toBe('unavailable');
  });

  it('for an unsupported state', async () => {
    expect(await checkLicense({ ...texas, state: 'CA' })).toBe('unavailable');
  });
});
