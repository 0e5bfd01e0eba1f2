export const adminCalls = () => ({});
