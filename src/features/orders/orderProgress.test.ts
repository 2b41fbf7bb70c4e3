import { getOrderHeadline, listOrderSteps } from './orderProgress';

const YEAR = new Date().getFullYear();
const NOW = new Date(YEAR, 5, 10, 23, 30).getTime();

function buildOrder(statuses, earliestDay = 12, latestDay = earliestDay) {
  const toDate = day => `${YEAR}-06-${String(day).padStart(2, '0')}`;
  return {
    status: statuses.at(-1),
    statusHistory: statuses.map(status => ({ status, occurredAt: NOW })),
    shipping: { earliestArrivalDate: toDate(earliestDay), latestArrivalDate: toDate(latestDay) },
  };
}

function listStates(statuses) {
  return listOrderSteps(buildOrder(statuses)).map(({ status, state }) => `${status} ${state}`);
}

test.each([
  ['Arrives today', buildOrder(['shipped'], 10)],
  ['Arrives tomorrow', buildOrder(['shipped'], 11)],
  ['Arrives Jun 14–18', buildOrder(['confirmed'], 14, 18)],
  ['Was due Jun 8', buildOrder(['shipped'], 8)],
  ['Arrives today', buildOrder(['out_for_delivery'], 14, 18)],
  ['Delivered Jun 10', buildOrder(['delivered'])],
  ['Cancelled Jun 10', buildOrder(['cancelled'])],
])('the headline is "%s"', (expectedHeadline, order) => {
  expect(getOrderHeadline(order, NOW)).toBe(expectedHeadline);
});

test('a status that the store skipped counts as done', () => {
  expect(listStates(['confirmed', 'shipped'])).toEqual([
    'confirmed done',
    'processing done',
    'shipped current',
    'out_for_delivery upcoming',
    'delivered upcoming',
  ]);
});

test('a cancelled order lists only the statuses that it reached', () => {
  expect(listStates(['confirmed', 'cancelled'])).toEqual(['confirmed done', 'cancelled stopped']);
});
