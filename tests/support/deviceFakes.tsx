import { readFile } from 'node:fs/promises';
import { TextInput } from 'react-native';
import { commonErrors } from '../../contracts/errors';
import type { DatePickerViewProps, LocalFile } from '../../src/core/services/deviceServices';

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export function createFakeClipboard() {
  let content = '';
  return { getText: async () => content, setText: (text: string) => void (content = text) };
}

/** Uploads a `LocalFile` whose `uri` is a path on this machine. */
export async function uploadFromDisk(
  url: string,
  file: LocalFile,
  onProgress: (fraction: number) => void,
) {
  const body = await readFile(file.uri);
  const response = await fetch(url, {
    method: 'PUT',
    body,
    headers: { 'content-type': file.mediaType },
  });
  if (!response.ok) {
    throw commonErrors.create('storage_unavailable', `PUT returned ${response.status}`);
  }
  onProgress(1);
}

export function TestDatePickerView({ value, accessibilityLabel, onChange }: DatePickerViewProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
