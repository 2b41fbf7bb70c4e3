import { commonErrors } from '../../../contracts/errors';
import { getUploadPrefix } from '../../../contracts/media';

export function assertOwnUpload(userId: string, key: string): void {
  if (!key.startsWith(getUploadPrefix(userId))) {
    throw commonErrors.create('forbidden', `key is outside the upload prefix of user ${userId}`);
  }
}
