// Photos are shrunk to this before upload, to fit the timeout on a slow connection.
export const UPLOAD_EDGE = 1600;
export const UPLOAD_QUALITY = 0.8;
