export const startPushStandIns = async () => ({environment: {}, close() {}});
