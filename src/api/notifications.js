export const notificationCalls = () => ({});
