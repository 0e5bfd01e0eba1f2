export const deskScreens = {
  Inbox: {
    path: 'inbox',
    access: 'desk',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
  Today: {
    path: 'today',
    access: 'desk',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
  Availability: {
    path: 'availability',
    access: 'desk',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
