export function ColorMatchScreen(): null {
  return null;
}
