import {serverData} from './serverData.js';

export const {useCalendarFileMutation} = serverData.injectEndpoints({
  endpoints: build => ({
    /** Gives a file for `device.files.save`. */
    calendarFile: build.mutation({
      query: bookingId => api => api.notifications.getCalendarFile(bookingId),
    }),
  }),
});
