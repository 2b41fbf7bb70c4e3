/** Lower-cases `text` and removes its accents, so that "Zoë" and "zoe" compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
