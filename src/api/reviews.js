export const reviewCalls = () => ({});
