export const sheetCalls = () => ({});
