import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { FieldValue } from 'firebase-admin/firestore';
import { getEntryPath, type EntryKind, type EntryValues } from '../../contracts/clients';
import type { LabeledLine } from '../../contracts/lines';
import type { User } from '../../contracts/users';
import type { ServerServices } from '../../functions/src/services/ServerServices';
import { buildCatalog, createLine } from '../../src/core/catalog/Catalog';
import { storeUrl } from '../environment';
import { createDemoCatalog } from './catalog/createDemoCatalog';
import { DEMO_CLIENTS } from './demoClients';
import type { SeededUsers } from './SeededUsers';

const { products, shades } = createDemoCatalog({ imageBaseUrl: `${storeUrl}/images` });
const catalog = buildCatalog(
  products.map(product => ({ ...product, contentHash: '' })),
  shades.map(shade => ({ ...shade, contentHash: '' })),
);

function createLines(packCountsBySku: Record<string, number> = {}): LabeledLine[] {
  return Object.entries(packCountsBySku).map(([sku, packCount]) => {
    const item = [...catalog.itemsByVariantId.values()].find(({ variant }) => variant.sku === sku);
    if (!item) throw new Error(`The demo catalog has no SKU ${sku}`);
    return createLine(item, packCount);
  });
}

/** Fills the owner's salon with clients, written in turn by the owner and the teammate. */
export async function seedClients(
  { firestore }: Pick<ServerServices, 'firestore'>,
  { owner, teammate }: Pick<SeededUsers, 'owner' | 'teammate'>,
): Promise<void> {
  const { salonId } = owner;
  if (salonId === null) throw new Error('The owner has no salonId');
  const batch = firestore.batch();

  DEMO_CLIENTS.forEach((client, clientIndex) => {
    const clientId = `demo-client-${clientIndex}`;
    const author: User = clientIndex % 3 === 2 ? teammate : owner;
    let recordCount = 0;

    const addEntry = (kind: EntryKind, ageDays: number, values: EntryValues): void => {
      const id = kind === 'client' ? clientId : `${clientId}-${recordCount++}`;
      batch.set(firestore.doc(getEntryPath(salonId, kind, id)), {
        ...values,
        kind,
        salonId,
        clientId,
        createdBy: author.id,
        authorName: author.displayName,
        createdAt: subDays(new Date(), ageDays),
        updatedAt: FieldValue.serverTimestamp(),
        deletedAt: null,
      });
    };

    const { name, phone = '', email = '', notes = '', formulas = [], visits = [] } = client;
    const clientAgeDays = Math.max(1, ...visits.map(visit => visit.ageDays));
    addEntry('client', clientAgeDays, { name, phone, email, notes, moveUpWeeks: null });
    formulas.forEach(({ ageDays, text }) => addEntry('formula', ageDays, { text }));
    for (const { ageDays, service, note = '', packCountsBySku } of visits) {
      const date = format(subDays(new Date(), ageDays), 'yyyy-MM-dd');
      addEntry('visit', ageDays, { date, service, note, lines: createLines(packCountsBySku) });
    }
    const shade = catalog.shadesByCode.get(client.shadeCode ?? '');
    if (shade) {
      const values = { shadeCode: shade.code, shadeName: shade.name, photoKey: null };
      addEntry('shade', clientAgeDays, values);
    }
  });
  await batch.commit();
}
