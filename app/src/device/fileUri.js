/** A path as the file:// URI that native views and the share sheet take. */
export const fileUriOf = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOfFileUri = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));
