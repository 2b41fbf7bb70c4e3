export function usePendingEditCount(): number {
  return 0;
}
