import {createSlice} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    ready: false,
    user: null,
    // Whose input the open screens hold. It outlasts an expiry, not a sign-out.
    ownerId: null,
    // The language of the sign-in screens, which a Korean desk can switch.
    signInLanguage: 'en',
  },
  reducers: {
    sessionRestored: (state, {payload}) => ({
      ...state,
      ...payload,
      ownerId: payload?.user?.id ?? null,
      ready: true,
    }),
    signedIn: (state, {payload: user}) => ({...state, user, ownerId: user.id}),
    profileReceived(state, {payload: user}) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    sessionExpired: state => ({...state, user: null}),
    signedOut: state => ({...state, user: null, ownerId: null}),
    signInLanguageChosen: (state, {payload}) => ({
      ...state,
      signInLanguage: payload,
    }),
  },
});

export const {
  sessionRestored,
  signedIn,
  profileReceived,
  sessionExpired,
  signedOut,
  signInLanguageChosen,
} = sessionSlice.actions;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;

export const useSession = () => useSelector(selectSession);

/** Null while signed out. */
export const useUser = () => useSelector(selectUser);
