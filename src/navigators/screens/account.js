const forAnyone = {access: 'anyone', bilingual: true};
const forSignedIn = {access: 'signedIn', bilingual: true};
const signInStep = {...forAnyone, signInStep: true};

export const accountScreens = {
  Welcome: {
    ...signInStep,
    path: 'sign-in',
    load: () => import('../../screens/Welcome/Welcome.jsx'),
  },
  SignUp: {
    ...signInStep,
    path: 'sign-up',
    load: () => import('../../screens/SignUp/SignUp.jsx'),
  },
  ResetPassword: {
    ...signInStep,
    path: 'reset-password',
    load: () => import('../../screens/ResetPassword/ResetPassword.jsx'),
  },
  MyPage: {
    ...forAnyone,
    path: 'me',
    load: () => import('../../screens/MyPage/MyPage.jsx'),
  },
  EditProfile: {
    ...forSignedIn,
    path: 'me/profile',
    load: () => import('../../screens/EditProfile/EditProfile.jsx'),
  },
  SignInMethods: {
    ...forSignedIn,
    path: 'me/sign-in-methods',
    load: () => import('../../screens/SignInMethods/SignInMethods.jsx'),
  },
  ChangeEmail: {
    ...forSignedIn,
    path: 'me/email',
    load: () => import('../../screens/ChangeEmail/ChangeEmail.jsx'),
  },
  ChangePassword: {
    ...forSignedIn,
    path: 'me/password',
    load: () => import('../../screens/ChangePassword/ChangePassword.jsx'),
  },
  SendFeedback: {
    ...forSignedIn,
    path: 'me/feedback',
    load: () => import('../../screens/SendFeedback/SendFeedback.jsx'),
  },
  DeleteAccount: {
    ...forSignedIn,
    path: 'delete-account',
    load: () => import('../../screens/DeleteAccount/DeleteAccount.jsx'),
  },
  Terms: {
    ...forAnyone,
    path: 'terms',
    load: () => import('../../screens/Legal/Terms.jsx'),
  },
  Privacy: {
    ...forAnyone,
    path: 'privacy',
    load: () => import('../../screens/Legal/Privacy.jsx'),
  },
  Support: {
    ...forAnyone,
    path: 'support',
    load: () => import('../../screens/Support/Support.jsx'),
  },
};
