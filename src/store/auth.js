import {keptForAnyone, serverData} from './serverData.js';
import {signedIn} from './session.js';

/** Spread into an endpoint to dispatch `action` with each result. */
export const dispatching = action => ({
  onQueryStarted: (argument, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(action(data)),
      // The screen that made the call shows its refusal.
      () => {},
    ),
});

export const {
  useAboutQuery,
  useSignInMutation,
  useSignInWithMutation,
  useRequestSignUpCodeMutation,
  useSignUpMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} = serverData.injectEndpoints({
  endpoints: build => ({
    about: build.query({
      query: () => api => api.auth.about(),
      ...keptForAnyone,
    }),
    signIn: build.mutation({
      query: credentials => api => api.auth.signIn(credentials),
      ...dispatching(signedIn),
    }),
    signInWith: build.mutation({
      query:
        ({provider, proof}) =>
        api =>
          api.auth.signInWith(provider, proof),
      ...dispatching(signedIn),
    }),
    requestSignUpCode: build.mutation({
      query: email => api => api.auth.requestSignUpCode(email),
    }),
    signUp: build.mutation({
      query: details => api => api.auth.signUp(details),
      ...dispatching(signedIn),
    }),
    requestResetCode: build.mutation({
      query: email => api => api.auth.requestResetCode(email),
    }),
    resetPassword: build.mutation({
      query: details => api => api.auth.resetPassword(details),
      ...dispatching(signedIn),
    }),
  }),
});
