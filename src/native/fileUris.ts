const FILE_SCHEME = 'file://';

export function getFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME) ? pathOrUri : FILE_SCHEME + encodeURI(pathOrUri);
}

export function getFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
