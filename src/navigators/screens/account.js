export const accountScreens = {
  MyPage: {
    path: 'me',
    access: 'anyone',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
  Welcome: {
    path: 'sign-in',
    access: 'anyone',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
