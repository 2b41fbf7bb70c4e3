/** Accepted only by the disk storage fake. */
export const DEV_STORAGE_CREDENTIALS = {
  region: 'us-east-1',
  accessKeyId: 'weftline-dev',
  secretAccessKey: 'weftline-dev-secret',
};
