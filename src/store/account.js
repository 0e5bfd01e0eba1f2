import {dispatching} from './auth.js';
import {serverData} from './serverData.js';
import {profileReceived, signedOut} from './session.js';

const givesProfile = dispatching(profileReceived);

export const {
  useProfileQuery,
  useUpdateProfileMutation,
  useConfirmIdentityMutation,
  useRequestEmailCodeMutation,
  useSetEmailMutation,
  useSetPasswordMutation,
  useLinkMethodMutation,
  useUnlinkMethodMutation,
  useDeletionPreviewQuery,
  useDeleteAccountMutation,
  useSendFeedbackMutation,
} = serverData.injectEndpoints({
  endpoints: build => ({
    profile: build.query({
      query: () => api => api.account.get(),
      providesTags: ['Account'],
      ...givesProfile,
    }),
    updateProfile: build.mutation({
      query: changes => api => api.account.update(changes),
      ...givesProfile,
    }),
    confirmIdentity: build.mutation({
      query:
        ({method, proof}) =>
        api =>
          api.account.confirm(method, proof),
    }),
    requestEmailCode: build.mutation({
      query: email => api => api.account.requestEmailCode(email),
    }),
    setEmail: build.mutation({
      query: details => api => api.account.setEmail(details),
      ...givesProfile,
    }),
    setPassword: build.mutation({
      query: password => api => api.account.setPassword(password),
    }),
    linkMethod: build.mutation({
      query:
        ({provider, proof}) =>
        api =>
          api.account.link(provider, proof),
      ...givesProfile,
    }),
    unlinkMethod: build.mutation({
      query: method => api => api.account.unlink(method),
      ...givesProfile,
    }),
    deletionPreview: build.query({
      query: () => api => api.account.previewDeletion(),
      providesTags: ['Booking', 'Review'],
    }),
    deleteAccount: build.mutation({
      query: () => api => api.account.remove(),
      ...dispatching(signedOut),
    }),
    sendFeedback: build.mutation({
      query: feedback => api => api.account.sendFeedback(feedback),
    }),
  }),
});
