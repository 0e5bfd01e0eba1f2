export const createStandInPush = () => ({push: null, PushBanner: () => null});
