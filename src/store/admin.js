import {pagedEndpoint, serverData} from './serverData.js';

// Each search is a list of its own, so lists are not kept for good.
const LIST_KEPT_SECONDS = 300;

const searchedList = (build, providesTags, fetchPage) =>
  pagedEndpoint(build, {
    fetchPage,
    providesTags,
    keepUnusedDataFor: LIST_KEPT_SECONDS,
  });

// Whether a place has staff decides who answers its bookings.
const STAFF_TAGS = ['Place', 'Booking'];

export const {
  useAdminSummaryQuery,
  useAdminOverviewQuery,
  useAdminPlacesInfiniteQuery,
  useAdminPlaceQuery,
  useSaveAdminPlaceMutation,
  usePreviewPlaceMutation,
  useAdminProgramsInfiniteQuery,
  useAdminProgramQuery,
  useSaveAdminProgramMutation,
  useFindAffectedBookingsMutation,
  useAdminStaffInfiniteQuery,
  useStaffMemberQuery,
  useSaveStaffMutation,
  useRemoveStaffMutation,
  useAdminBookingsInfiniteQuery,
  useAdminFeedbackInfiniteQuery,
  useMarkFeedbackMutation,
} = serverData.enhanceEndpoints({addTagTypes: ['Feedback']}).injectEndpoints({
  endpoints: build => ({
    adminSummary: build.query({
      query: () => api => api.admin.getSummary(),
      providesTags: ['Booking', 'Feedback', 'Place', 'Review'],
    }),
    // Too costly to work out again at every live update.
    adminOverview: build.query({
      query: query => api => api.admin.getOverview(query),
    }),
    adminPlaces: searchedList(build, ['Place'], (api, query) =>
      api.admin.places.list(query),
    ),
    adminPlace: build.query({
      query: id => api => api.admin.places.get(id),
      providesTags: ['Place'],
    }),
    saveAdminPlace: build.mutation({
      query: place => api => api.admin.places.save(place),
      invalidatesTags: ['Place'],
    }),
    previewPlace: build.mutation({
      query: place => api => api.admin.previewPlace(place),
    }),
    adminPrograms: searchedList(build, ['Place'], (api, query) =>
      api.admin.programs.list(query),
    ),
    adminProgram: build.query({
      query: id => api => api.admin.programs.get(id),
      providesTags: ['Place'],
    }),
    saveAdminProgram: build.mutation({
      query: program => api => api.admin.programs.save(program),
      invalidatesTags: ['Place'],
    }),
    findAffectedBookings: build.mutation({
      query: edit => api => api.admin.findAffectedBookings(edit),
    }),
    adminStaff: searchedList(build, ['Place'], (api, query) =>
      api.admin.staff.list(query),
    ),
    staffMember: build.query({
      query: id => api => api.admin.staff.get(id),
      providesTags: ['Place'],
      // Staff have no version to tell an old copy by, so their form starts from a fresh one.
      keepUnusedDataFor: 0,
    }),
    saveStaff: build.mutation({
      query: member => api => api.admin.staff.save(member),
      invalidatesTags: STAFF_TAGS,
    }),
    removeStaff: build.mutation({
      query: id => api => api.admin.removeStaff(id),
      invalidatesTags: STAFF_TAGS,
    }),
    adminBookings: searchedList(build, ['Booking'], (api, query) =>
      api.admin.listBookings(query),
    ),
    adminFeedback: pagedEndpoint(build, {
      fetchPage: (api, query) => api.admin.listFeedback(query),
      providesTags: ['Feedback'],
    }),
    markFeedback: build.mutation({
      query: mark => api => api.admin.markFeedback(mark),
      invalidatesTags: ['Feedback'],
    }),
  }),
});
