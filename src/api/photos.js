export const photoCalls = () => ({});
