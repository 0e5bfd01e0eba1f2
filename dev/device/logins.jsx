export const createStandInLogins = () => ({
  logins: {},
  LoginPrompt: () => null,
});
