export function QuickOrderScreen(): null {
  return null;
}
