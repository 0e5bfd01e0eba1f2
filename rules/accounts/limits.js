export const MAX_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_PHONE_LENGTH = 40;

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 15;

/** How long a sign-in counts as proof for a sensitive change. */
export const RECENT_SIGN_IN_MINUTES = 10;

/** Under this age, Korean law asks for a guardian's consent. */
export const MIN_AGE = 14;
