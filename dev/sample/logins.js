export const TEST_PASSWORD = 'warm-stones';

export const TEST_LOGINS = [];
