export const accountCalls = () => ({});
