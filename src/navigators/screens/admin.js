export const adminScreens = {
  Admin: {
    path: 'admin',
    access: 'curator',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
