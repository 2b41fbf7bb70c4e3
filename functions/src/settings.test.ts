import { readSettings } from './settings';

const environment = {
  HASH_KEY: 'k'.repeat(32),
  STORE_API_URL: 'https://store.example.com/api',
  STORE_API_KEY: 'key',
  STORE_WEBHOOK_SECRET: 'secret',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  STORAGE_BUCKET_URL: 'https://files.example.com/weftline',
  STORAGE_REGION: 'auto',
  STORAGE_ACCESS_KEY_ID: 'id',
  STORAGE_SECRET_ACCESS_KEY: 'secret',
};

test('the error names every missing setting', () => {
  expect(() => readSettings({ ...environment, SMTP_URL: undefined, STORAGE_REGION: '' })).toThrow(
    'SMTP_URL, STORAGE_REGION',
  );
});

test('a blank optional setting is unset', () => {
  expect(readSettings({ ...environment, VISION_API_KEY: ' ' }).VISION_API_KEY).toBeUndefined();
});

test('a vision provider needs a model', () => {
  expect(() =>
    readSettings({ ...environment, VISION_BASE_URL: 'https://vision.example.com' }),
  ).toThrow('VISION_MODEL');
});
