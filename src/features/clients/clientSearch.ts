import { normalizeText } from '../../core/search';

const PHONE_QUERY_PATTERN = /^[^a-z]*$/;
const MIN_PHONE_DIGIT_COUNT = 7;
const NATIONAL_DIGIT_COUNT = 10;

export interface SearchKeys {
  normalizedName: string;
  /** Name, email address and shades, normalized. */
  searchText: string;
  phoneDigits: string;
}

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Also drops apostrophes, which keyboards type in several ways, and the "#" of a shade code. */
export function normalizeForSearch(text: string): string {
  return normalizeText(text)
    .replace(/['’‘#]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the clients that match every word of `query`, or whose phone number contains it. */
export function searchClients<Keys extends SearchKeys>(clients: Keys[], query: string): Keys[] {
  const text = normalizeForSearch(query);
  if (text === '') {
    return clients;
  }
  const words = text.split(' ');
  const digits = PHONE_QUERY_PATTERN.test(text)
    ? getDigits(text.replace(/^\+1(?=.*\d)/, '')).slice(-NATIONAL_DIGIT_COUNT)
    : '';
  return clients.filter(
    client =>
      words.every(word => client.searchText.includes(word)) ||
      (digits !== '' && client.phoneDigits.includes(digits)),
  );
}

interface Contact {
  name: string;
  phone: string;
  email: string;
}

export interface Duplicate<Client> {
  client: Client;
  sharedField: 'name' | 'phone number' | 'email address';
}

/** Returns a client who has the same name, phone number or email address as `contact`. */
export function findDuplicate<Client extends SearchKeys & { profile: { client: Contact } }>(
  clients: Client[],
  contact: Contact,
): Duplicate<Client> | undefined {
  const name = normalizeForSearch(contact.name);
  const digits = getDigits(contact.phone).slice(-NATIONAL_DIGIT_COUNT);
  const email = contact.email.trim().toLowerCase();
  for (const client of clients) {
    if (name !== '' && client.normalizedName === name) {
      return { client, sharedField: 'name' };
    }
    if (digits.length >= MIN_PHONE_DIGIT_COUNT && client.phoneDigits.endsWith(digits)) {
      return { client, sharedField: 'phone number' };
    }
    if (email !== '' && client.profile.client.email === email) {
      return { client, sharedField: 'email address' };
    }
  }
  return undefined;
}
