export const ROLES = ['traveler', 'staff', 'curator'];

/** Who may use a route or a screen. Null lets in people who are signed out too. */
export const ACCESS_RULES = {
  anyone: null,
  signedIn: ROLES,
  traveler: ['traveler'],
  staff: ['staff'],
  desk: ['staff', 'curator'],
  curator: ['curator'],
};

export const mayAccess = (user, access) =>
  ACCESS_RULES[access] === null || ACCESS_RULES[access].includes(user?.role);

/** The language that Ongi speaks to a person. Travelers always read English. */
export const languageOf = user =>
  mayAccess(user, 'desk') && user.preferredLanguage === 'ko' ? 'ko' : 'en';
