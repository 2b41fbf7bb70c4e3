export const MAX_UPLOAD_BYTE_COUNT = 10 * 1024 * 1024;

export const MEDIA_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** The only prefix that the app can write to. The server copies an upload out before using it. */
export function getUploadPrefix(userId: string): string {
  return `uploads/${userId}/`;
}

/** Files that belong to one user and are deleted with the account. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** Files that belong to a salon and outlive the account of their author. */
export function getSalonPrefix(salonId: string): string {
  return `salons/${salonId}/`;
}
