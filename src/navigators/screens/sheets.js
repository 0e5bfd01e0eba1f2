export const sheetsScreens = {
  SheetImport: {
    path: 'admin/import',
    access: 'curator',
    load: () => import('../../screens/SheetImport/SheetImport.jsx'),
  },
};
