export const deskCalls = () => ({});
