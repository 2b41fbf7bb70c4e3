import type { ComponentType } from 'react';
import { defineErrors } from '../../../contracts/errors';
import type { MediaType } from '../../../contracts/media';

export const deviceErrors = defineErrors({
  camera_denied: 'Camera access is off for Weftline. Allow it in Settings, or use your library.',
  library_denied: 'Photo access is off for Weftline. Allow it in Settings.',
  camera_unavailable: 'This device has no camera available. Use your library instead.',
  unsupported_file: 'Choose a PDF or a JPEG.',
  unreadable_file: 'We couldn’t open that file. Choose another one.',
});

export function isPermissionError(error: unknown): boolean {
  return (
    deviceErrors.matches(error, 'camera_denied') || deviceErrors.matches(error, 'library_denied')
  );
}

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds the Firebase session. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mediaType: MediaType;
  byteCount: number;
}

export const MAX_PHOTO_SIDE_PX = 1600;

export interface PhotoRequest {
  source: 'camera' | 'library';
  isCropEnabled: boolean;
}

export interface PhotoPicker {
  /**
   * Returns an upright JPEG whose longer side is at most `MAX_PHOTO_SIDE_PX`, or `null` when
   * cancelled. Rejects with one of `deviceErrors`.
   */
  pickPhoto(request: PhotoRequest): Promise<LocalFile | null>;
}

export interface DocumentPicker {
  /** Returns a PDF or JPEG, or `null` when cancelled. Rejects with one of `deviceErrors`. */
  pickDocument(): Promise<LocalFile | null>;
}

export interface FileUploader {
  /** PUTs `file` to `url`. `onProgress` receives 0 to 1. Rejects with `storage_unavailable`. */
  upload(url: string, file: LocalFile, onProgress: (fraction: number) => void): Promise<void>;
}

export interface CheckoutViewProps {
  url: string;
  /** A navigation is blocked when this returns false. */
  isUrlAllowed: (url: string) => boolean;
  /** Called with the URL of each page that has finished loading. */
  onPageLoad: (url: string) => void;
  /** Called when a page fails to load or answers with an error status. */
  onLoadError: () => void;
}

/** Shows the store's checkout in a session that is discarded on unmount. */
export type CheckoutView = ComponentType<CheckoutViewProps>;

export interface DatePickerViewProps {
  /** `YYYY-MM-DD`. */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

/** A compact control that shows a calendar date and opens the platform's picker. */
export type DatePickerView = ComponentType<DatePickerViewProps>;
