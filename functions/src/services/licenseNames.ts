const GENERATIONAL_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);
const IGNORED_BUSINESS_WORDS = new Set(['the', 'and', 'llc', 'pllc', 'inc', 'ltd', 'corp', 'co']);

/** Returns lowercase words without accents or punctuation. */
function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\p{Mark}'‘’`]/gu, '');
  return plainText.toLowerCase().match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** Returns the words of `FIRST LAST` or `LAST, FIRST`, with the first name at index 0. */
function splitPersonName(name: string): string[] {
  const [beforeComma = '', ...afterComma] = name.split(',');
  return [...afterComma, beforeComma]
    .flatMap(splitWords)
    .filter(word => !GENERATIONAL_SUFFIXES.has(word));
}

/**
 * Returns every `{first} {last}` that `name` can be split into, because either part can have
 * several words ("Mary Ann", "de la Cruz"). A single word has no candidate.
 */
function listNameCandidates(name: string): string[] {
  const words = splitPersonName(name);
  const candidates: string[] = [];
  for (let firstEnd = 1; firstEnd < words.length; firstEnd++) {
    for (let lastStart = firstEnd; lastStart < words.length; lastStart++) {
      candidates.push(`${words.slice(0, firstEnd).join('')} ${words.slice(lastStart).join('')}`);
    }
  }
  return candidates;
}

/** True when both the first and the last name agree. Middle names are ignored. */
export function isSamePersonName(typedName: string, registeredName: string): boolean {
  const registeredCandidates = new Set(listNameCandidates(registeredName));
  return listNameCandidates(typedName).some(candidate => registeredCandidates.has(candidate));
}

function normalizeBusinessName(name: string): string {
  return splitWords(name.replaceAll('.', ''))
    .filter(word => !IGNORED_BUSINESS_WORDS.has(word))
    .join('');
}

export function isSameBusinessName(typedName: string, registeredName: string): boolean {
  const normalizedName = normalizeBusinessName(typedName);
  return normalizedName !== '' && normalizedName === normalizeBusinessName(registeredName);
}
