export const bookingsScreens = {
  MyBookings: {
    path: 'bookings',
    access: 'signedIn',
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
