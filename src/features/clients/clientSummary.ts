import { format } from 'date-fns/format';
import { METHOD_LABELS } from '../../../contracts/catalog';
import { formatLength, type Catalog, type CatalogItem } from '../../core/catalog/Catalog';
import { getDigits, normalizeForSearch, type SearchKeys } from './clientSearch';
import { findLastInstall, getMoveUpDate } from './moveUp';
import type { ClientProfile } from './sync/ClientProfile';

/** What lists show and search for one client. */
export interface ClientSummary extends SearchKeys {
  profile: ClientProfile;
  /** For example "Honey Melt · Volume weft 22″". */
  shadeLabel: string | undefined;
  swatchUrl: string | undefined;
  moveUpDate: Date | null;
}

export function toCalendarDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

function describeItem({ shade, product, variant }: CatalogItem): string {
  const method = product.method ? METHOD_LABELS[product.method] : product.title;
  const length = variant.lengthIn ? ` ${formatLength(variant.lengthIn)}` : '';
  return [shade?.name, `${method}${length}`].filter(Boolean).join(' · ');
}

/** Returns the shade of the last install, unless another shade has been saved since. */
function getCurrentShade(
  profile: ClientProfile,
  catalog: Catalog | undefined,
): Pick<ClientSummary, 'shadeLabel' | 'swatchUrl'> {
  const [savedShade] = profile.shades;
  const install = findLastInstall(profile);
  const line = install?.lines[0];
  const item = line && catalog?.itemsByVariantId.get(line.variantId);
  if (
    savedShade &&
    savedShade.shadeCode !== item?.shade?.code &&
    toCalendarDate(savedShade.createdAt) >= (install?.date ?? '')
  ) {
    return {
      shadeLabel: `${savedShade.shadeName} · ${savedShade.shadeCode}`,
      swatchUrl: catalog?.shadesByCode.get(savedShade.shadeCode)?.swatchUrl,
    };
  }
  return { shadeLabel: item ? describeItem(item) : line?.label, swatchUrl: item?.shade?.swatchUrl };
}

function createSummary(profile: ClientProfile, catalog: Catalog | undefined): ClientSummary {
  const { name, email, phone } = profile.client;
  const installedShades = (findLastInstall(profile)?.lines ?? []).map(line => {
    const shade = catalog?.itemsByVariantId.get(line.variantId)?.shade;
    return shade ? `${shade.name} ${shade.code}` : line.label;
  });
  const savedShades = profile.shades.map(shade => `${shade.shadeName} ${shade.shadeCode}`);
  return {
    profile,
    ...getCurrentShade(profile, catalog),
    moveUpDate: getMoveUpDate(profile, catalog),
    normalizedName: normalizeForSearch(name),
    searchText: normalizeForSearch([name, email, ...installedShades, ...savedShades].join(' ')),
    phoneDigits: getDigits(phone),
  };
}

const summaryCache = new WeakMap<
  ClientProfile,
  { catalog: Catalog | undefined; summary: ClientSummary }
>();

/** Cached for each profile, so that one edit does not summarize every client again. */
export function getSummary(profile: ClientProfile, catalog: Catalog | undefined): ClientSummary {
  const cached = summaryCache.get(profile);
  if (cached && cached.catalog === catalog) {
    return cached.summary;
  }
  const summary = createSummary(profile, catalog);
  summaryCache.set(profile, { catalog, summary });
  return summary;
}
