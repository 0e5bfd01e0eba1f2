export const discoverScreens = {
  Discover: {
    path: 'discover',
    access: 'anyone',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
