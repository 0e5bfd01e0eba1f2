export function useOpenedPush() {}
