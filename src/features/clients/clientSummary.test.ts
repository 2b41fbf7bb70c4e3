import { createDemoCatalog } from '../../../dev/seed/catalog/createDemoCatalog';
import { buildCatalog, createLine } from '../../core/catalog/Catalog';
import { findDuplicate, searchClients } from './clientSearch';
import { getSummary, toCalendarDate } from './clientSummary';
import { getDueStatus, isDueSoon } from './moveUp';

const { products, shades } = createDemoCatalog({ imageBaseUrl: 'https://store.test' });
const catalog = buildCatalog(products, shades);

function createVisit(date: string, service: string, sku?: string) {
  const items = [...catalog.itemsByVariantId.values()].filter(item => item.variant.sku === sku);
  return { date, service, lines: items.map(item => createLine(item, 2)) };
}

function createSummary(client = {}, records = {}) {
  const values = { name: 'Maya R.', phone: '', email: '', moveUpWeeks: null, ...client };
  return getSummary({ client: values, visits: [], shades: [], ...records }, catalog);
}

const WEFT_INSTALL = createVisit('2026-01-01', 'Full install', 'VW-B427-22');

describe('search', () => {
  const client = createSummary(
    { name: 'Zoë O’Neil', phone: '(512) 555-0142', email: 'zo@weftline.test' },
    { visits: [WEFT_INSTALL] },
  );
  const clients = [createSummary({ phone: '212 555 0199' }), client];

  test.each([
    'ZOE',
    "o'neil zoe",
    '512.555',
    '+1 512 555',
    '15125550142',
    'zo@w',
    'honey',
    '#b4/27',
  ])('%s finds the client', query => expect(searchClients(clients, query)).toEqual([client]));

  test('punctuation alone matches no phone number', () =>
    expect(searchClients(clients, '(')).toEqual([]));

  test.each([
    [{ name: ' zoe  oneil' }, 'name'],
    [{ phone: '+1 512-555-0142' }, 'phone number'],
    [{ email: 'ZO@weftline.test ' }, 'email address'],
    [{ name: 'Zoë' }, undefined],
  ])('the duplicate of %j shares: %s', (values, expectedField) => {
    const contact = { name: '', phone: '', email: '', ...values };
    expect(findDuplicate(clients, contact)?.sharedField).toBe(expectedField);
  });
});

describe('the move-up date', () => {
  test.each([
    ['is 8 weeks after a weft install', [WEFT_INSTALL], null, '2026-02-26'],
    ['is 16 weeks for K-tips', [createVisit('2026-01-01', 'New', 'KT-2-22')], null, '2026-04-23'],
    ['is absent for clip-ins', [createVisit('2026-01-01', 'New', 'CI-2-22')], null, null],
    ['follows a move-up', [createVisit('2026-03-01', 'Move up'), WEFT_INSTALL], null, '2026-04-26'],
    [
      'ignores a color visit',
      [createVisit('2026-02-01', 'Color'), WEFT_INSTALL],
      null,
      '2026-02-26',
    ],
    ['is absent after a removal', [createVisit('2026-02-01', 'Removal'), WEFT_INSTALL], null, null],
    ['follows the interval of the client', [WEFT_INSTALL], 6, '2026-02-12'],
    ['is absent with an interval of 0', [WEFT_INSTALL], 0, null],
  ])('%s', (_, visits, moveUpWeeks, expectedDate) => {
    const { moveUpDate } = createSummary({ moveUpWeeks }, { visits });
    expect(moveUpDate && toCalendarDate(moveUpDate)).toBe(expectedDate);
  });

  test.each([
    [9, true, '1 day overdue'],
    [10, true, 'Due today'],
    [24, true, 'Due in 14 days'],
    [25, false, 'Due in 2 weeks'],
  ])('January %i, seen on January 10, has isDueSoon=%s and reads "%s"', (day, expected, label) => {
    const dates = [new Date(2026, 0, day), new Date(2026, 0, 10, 23)];
    expect([isDueSoon(...dates), getDueStatus(...dates).label]).toEqual([expected, label]);
  });
});

test.each([
  [new Date(2025, 11, 1), 'Honey Melt · Volume weft 22″'],
  [new Date(2026, 1, 1), 'Espresso · 2'],
])('with a shade saved on %s, the current shade is %s', (date, expectedLabel) => {
  const savedShade = { shadeCode: '2', shadeName: 'Espresso', createdAt: date.getTime() };
  const summary = createSummary({}, { visits: [WEFT_INSTALL], shades: [savedShade] });
  expect(summary.shadeLabel).toBe(expectedLabel);
});
