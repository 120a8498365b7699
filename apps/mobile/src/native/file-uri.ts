const FILE_URI_PREFIX = 'file://';

export function formatFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Returns `uri` in the form that react-native-fs opens. That library does not percent-decode a
 * `file:` URI, and takes an Android `content:` URI unchanged.
 */
export function getFileSystemPath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}
