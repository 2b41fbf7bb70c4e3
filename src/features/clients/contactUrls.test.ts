import { getEmailUrl, getPhoneUrl } from './contactUrls';

test.each([
  ['(512) 555-0142', 'tel:5125550142'],
  ['+1 512.555.0142 ext. 12', 'tel:+15125550142'],
  ['Cell 512 555 0142', 'tel:5125550142'],
])('%s is dialed as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl('tel', phone)).toBe(expectedUrl);
});

test('an email address cannot add parameters to its URL', () => {
  expect(getEmailUrl('a?bcc=b@weftline.test')).toBe('mailto:a%3Fbcc%3Db@weftline.test');
});
