export const adminScreens = {
  Admin: {
    path: 'admin',
    access: 'curator',
    load: () => import('../../screens/Admin/Admin.jsx'),
  },
  AdminPlace: {
    path: 'admin/places/:id',
    access: 'curator',
    load: () => import('../../screens/AdminPlace/AdminPlace.jsx'),
  },
  AdminProgram: {
    path: 'admin/programs/:id',
    access: 'curator',
    load: () => import('../../screens/AdminProgram/AdminProgram.jsx'),
  },
  AdminStaff: {
    path: 'admin/staff/:id',
    access: 'curator',
    load: () => import('../../screens/AdminStaff/AdminStaff.jsx'),
  },
};
