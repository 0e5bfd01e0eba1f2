import {useNewRequestCount} from '../../store/desk.js';

export const deskScreens = {
  Inbox: {
    path: 'inbox',
    access: 'desk',
    bilingual: true,
    useNewCount: useNewRequestCount,
    load: () => import('../../screens/Inbox/Inbox.jsx'),
  },
  DeskBooking: {
    path: 'inbox/:bookingId',
    access: 'desk',
    bilingual: true,
    load: () => import('../../screens/DeskBooking/DeskBooking.jsx'),
  },
  Today: {
    path: 'today',
    access: 'staff',
    bilingual: true,
    load: () => import('../../screens/Today/Today.jsx'),
  },
  Availability: {
    path: 'availability',
    access: 'staff',
    bilingual: true,
    load: () => import('../../screens/Availability/Availability.jsx'),
  },
};
