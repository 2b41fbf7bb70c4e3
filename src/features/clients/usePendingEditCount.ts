import { useClientState } from './clientHooks';

export function usePendingEditCount(): number {
  return useClientState(state => state.edits.length);
}
