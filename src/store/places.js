import {keptForAnyone, serverData} from './serverData.js';

export const {usePlaceQuery} = serverData.injectEndpoints({
  endpoints: build => ({
    place: build.query({
      query: id => api => api.places.get(id),
      providesTags: ['Place'],
      ...keptForAnyone,
    }),
  }),
});
