import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ReferenceShade } from '../services/ShadeAnalyzer';
import { shadeProfileSchema } from './analysis/shadeProfile';

/** `revisions` maps each shade ID to the revision of its `shadeProfiles` document. */
export const PROFILE_MANIFEST_PATH = 'catalog/shadeProfiles';

/** `shadeProfiles/{shadeId}`. A document of another `SHADE_PROFILE_VERSION` fails to parse. */
export const measuredShadeSchema = z.object({
  code: z.string(),
  name: z.string(),
  references: z.array(z.object({ url: z.string(), profile: shadeProfileSchema })),
});
export type MeasuredShade = z.infer<typeof measuredShadeSchema>;

const cache = new WeakMap<Firestore, { updateTime: Timestamp; shades: ReferenceShade[] }>();

/** Reads only the manifest, unless it changed since this instance last read the profiles. */
export async function loadReferenceShades(firestore: Firestore): Promise<ReferenceShade[]> {
  const { updateTime } = await firestore.doc(PROFILE_MANIFEST_PATH).get();
  if (!updateTime) {
    return [];
  }
  const cached = cache.get(firestore);
  if (cached?.updateTime.isEqual(updateTime)) {
    return cached.shades;
  }
  const snapshot = await firestore.collection('shadeProfiles').get();
  const shades = snapshot.docs
    .flatMap(document => measuredShadeSchema.safeParse(document.data()).data ?? [])
    .map(({ code, name, references }) => ({
      code,
      name,
      profiles: references.map(({ profile }) => profile),
    }));
  cache.set(firestore, { updateTime, shades });
  return shades;
}
