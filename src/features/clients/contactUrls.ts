/** Returns a `tel:` or `sms:` URL, without the punctuation and any extension of `phone`. */
export function getPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  const number = /\+?[\s(]*\d[^a-z#,;]*/i.exec(phone)?.[0] ?? '';
  return `${scheme}:${number.replace(/[^\d+]/g, '')}`;
}

export function getEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
