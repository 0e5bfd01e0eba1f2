export const authCalls = ({anyone, session}) => ({
  about: () => anyone.get('/about'),
  signIn: credentials => session.signIn('/auth/login', credentials),
  signInWith: (provider, proof) => session.signIn(`/auth/${provider}`, proof),
  requestSignUpCode: email => anyone.post('/auth/signup', {email}),
  signUp: details => session.signIn('/auth/verify', details),
  requestResetCode: email => anyone.post('/auth/forgot', {email}),
  resetPassword: details => session.signIn('/auth/reset', details),
  signOut: session.signOut,
  settleSignOut: session.settleSignOut,
});
