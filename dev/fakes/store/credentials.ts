export const DEV_STORE_API_KEY = 'dev-store-api-key';
export const DEV_STORE_WEBHOOK_SECRET = 'dev-store-webhook-secret';
