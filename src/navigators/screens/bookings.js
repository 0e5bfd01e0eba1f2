import {useUnseenCount} from '../../store/bookings.js';

export const bookingsScreens = {
  MyBookings: {
    path: 'bookings',
    access: 'signedIn',
    useNewCount: useUnseenCount,
    load: () => import('../../screens/MyBookings/MyBookings.jsx'),
  },
  BookingDetail: {
    path: 'bookings/:bookingId',
    access: 'signedIn',
    load: () => import('../../screens/BookingDetail/BookingDetail.jsx'),
  },
  VisitPass: {
    path: 'bookings/:bookingId/pass',
    access: 'signedIn',
    load: () => import('../../screens/VisitPass/VisitPass.jsx'),
  },
  RequestForm: {
    path: 'places/:placeId/programs/:programId/request',
    access: 'traveler',
    load: () => import('../../screens/RequestForm/RequestForm.jsx'),
  },
};
