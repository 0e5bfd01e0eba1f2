export const photoCalls = ({signedIn}) => ({
  /** `onProgress` gets the share that has been sent, from 0 to 1. */
  upload({file, onProgress}) {
    const form = new FormData();
    form.append('file', file);
    return signedIn.post('/photos', form, {
      // Left alone, axios labels it as a URL-encoded form on Android.
      headers: {'content-type': 'multipart/form-data'},
      onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    });
  },
});
