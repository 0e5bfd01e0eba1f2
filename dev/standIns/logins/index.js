export const startLoginStandIns = async () => ({environment: {}, close() {}});
