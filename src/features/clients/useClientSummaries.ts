import { useMemo } from 'react';
import { useCatalog } from '../../core/catalog/useCatalog';
import { useClientState } from './clientHooks';
import { getSummary, type ClientSummary } from './clientSummary';

/** Returns the current salon's clients, by name. */
export function useClientSummaries(): ClientSummary[] {
  const profiles = useClientState(state => state.profiles);
  const { data: catalog } = useCatalog();
  return useMemo(
    () =>
      [...profiles.values()]
        .map(profile => getSummary(profile, catalog))
        .sort((first, second) => (first.normalizedName < second.normalizedName ? -1 : 1)),
    [profiles, catalog],
  );
}
