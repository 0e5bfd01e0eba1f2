import {serverData} from './serverData.js';

export const {
  usePreviewSheetMutation,
  useSaveSheetMutation,
  useDownloadSheetMutation,
} = serverData.injectEndpoints({
  endpoints: build => ({
    previewSheet: build.mutation({
      query: sheet => api => api.sheets.send({...sheet, query: {dryRun: true}}),
    }),
    saveSheet: build.mutation({
      query:
        ({plan, ...sheet}) =>
        api =>
          api.sheets.send({...sheet, query: {plan}}),
      invalidatesTags: ['Place'],
    }),
    /** Gives a file for `device.files.save`. */
    downloadSheet: build.mutation({
      query: sheet => api => api.sheets.download(sheet),
    }),
  }),
});
