export const discoverScreens = {
  Discover: {
    path: 'discover',
    access: 'anyone',
    load: () => import('../../screens/Discover/Discover.jsx'),
  },
  PlaceDetail: {
    path: 'places/:placeId',
    access: 'anyone',
    load: () => import('../../screens/PlaceDetail/PlaceDetail.jsx'),
  },
  ProgramDetail: {
    path: 'places/:placeId/programs/:programId',
    access: 'anyone',
    load: () => import('../../screens/ProgramDetail/ProgramDetail.jsx'),
  },
  SavedPlaces: {
    path: 'saved',
    access: 'signedIn',
    load: () => import('../../screens/SavedPlaces/SavedPlaces.jsx'),
  },
};
