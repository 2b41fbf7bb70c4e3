interface DemoClient {
  name: string;
  phone?: string;
  email?: string;
  notes?: string;
  shadeCode?: string;
  formulas?: { ageDays: number; text: string }[];
  visits?: {
    ageDays: number;
    service: string;
    note?: string;
    packCountsBySku?: Record<string, number>;
  }[];
}

/** Fictional clients. Phone numbers are in the range that is reserved for fiction. */
export const DEMO_CLIENTS: DemoClient[] = [
  {
    name: 'Amara K.',
    phone: '(512) 555-0142',
    email: 'amara@weftline.test',
    notes: 'Sensitive at the nape, so use the smaller beads.\nPrefers morning appointments.',
    shadeCode: 'B4/27',
    formulas: [
      { ageDays: 50, text: 'Gloss: 9GI 30 g + 9V 10 g, 6 vol\nEnds only, 10 minutes' },
      { ageDays: 106, text: 'Root: 5N 40 g, 10 vol, 30 minutes\nGloss: 8GI 40 g, 6 vol' },
    ],
    visits: [
      { ageDays: 50, service: 'Move-up and gloss', note: 'Two rows. Toned the ends cooler.' },
      {
        ageDays: 106,
        service: 'Full install',
        note: 'Sensitive at the nape; smaller beads.',
        packCountsBySku: { 'VW-B427-22': 2 },
      },
    ],
  },
  {
    name: 'Bianca T.',
    phone: '(512) 555-0117',
    shadeCode: '2',
    formulas: [{ ageDays: 61, text: '3N 45 g + 4NA 15 g, 10 vol, 35 minutes' }],
    visits: [{ ageDays: 61, service: 'Full install', packCountsBySku: { 'TI-2-22': 4 } }],
  },
  {
    name: 'Chloé M.',
    phone: '(512) 555-0163',
    email: 'chloe@weftline.test',
    notes: 'Swims twice a week. Send home with chelating shampoo.',
    formulas: [
      { ageDays: 44, text: 'Root smudge: 7NA 20 g, 6 vol\nToner: 10P + 10V, equal parts' },
    ],
    visits: [
      {
        ageDays: 44,
        service: 'Full install',
        note: 'Lighter pieces around the face.',
        packCountsBySku: { 'TH-R41860-20': 2, 'TH-613-20': 1 },
      },
    ],
  },
  {
    name: 'Dana W.',
    email: 'dana@weftline.test',
    visits: [{ ageDays: 70, service: 'Full install', packCountsBySku: { 'KT-SB3033-24': 6 } }],
  },
  {
    name: 'Elise P.',
    phone: '(512) 555-0188',
    formulas: [{ ageDays: 12, text: 'Clay lightener, 20 vol, open air\nGloss: 9NB 40 g' }],
    visits: [{ ageDays: 12, service: 'Full install', packCountsBySku: { 'TW-P822-18': 3 } }],
  },
  {
    name: 'Farah S.',
    phone: '(512) 555-0129',
    notes: 'Wedding in the spring. Wants length for an updo.',
    visits: [{ ageDays: 20, service: 'Clip-in fitting', packCountsBySku: { 'CI-1B-26': 1 } }],
  },
  {
    name: 'Gemma L.',
    phone: '(512) 555-0151',
    formulas: [{ ageDays: 55, text: '7C 30 g + 7CG 30 g, 20 vol, 35 minutes' }],
    visits: [{ ageDays: 55, service: 'Full install', packCountsBySku: { 'VW-F350-20': 1 } }],
  },
  {
    name: 'Inés R.',
    email: 'ines@weftline.test',
    shadeCode: 'BR8/14',
    visits: [{ ageDays: 3, service: 'Consultation', note: 'Deciding between tapes and a weft.' }],
  },
  {
    name: 'Noor H.',
    phone: '(512) 555-0174',
    visits: [
      { ageDays: 9, service: 'Move-up' },
      { ageDays: 65, service: 'Full install', packCountsBySku: { 'VW-B28-24': 2 } },
    ],
  },
  { name: 'Zoë B.', phone: '(512) 555-0106' },
];
