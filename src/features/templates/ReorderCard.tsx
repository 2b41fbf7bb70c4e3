export function ReorderCard(): null {
  return null;
}
