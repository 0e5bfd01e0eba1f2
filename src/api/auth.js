export const authCalls = ({session}) => ({
  signIn: credentials => session.signIn('/auth/login', credentials),
  signOut: session.signOut,
  settleSignOut: session.settleSignOut,
});
