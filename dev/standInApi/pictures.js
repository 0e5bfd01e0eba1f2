export const pictureUrlOf = scene => `/app/sample-pictures/${scene}`;
