import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useToast} from '../../components/overlays/Toast.jsx';
import {
  useSavedPlacesQuery,
  useSetPlaceSavedMutation,
} from '../../store/places.js';
import {useUser} from '../../store/session.js';

// Lists of cards use this hook, and must not render again at each fetch.
const selectCards = ({currentData}) => ({cards: currentData?.items});

/** Gives `savedIds` and `setSaved(card, saved)`, which first asks for a sign-in if it must. */
export function useSaving() {
  const navigation = useNavigation();
  const toast = useToast();
  const isSignedIn = Boolean(useUser());
  const {cards} = useSavedPlacesQuery(undefined, {
    skip: !isSignedIn,
    selectFromResult: selectCards,
  });
  const [send] = useSetPlaceSavedMutation();
  const awaitingSignIn = useRef(null);

  const setSaved = useCallback(
    async (card, saved) => {
      if (!isSignedIn) {
        awaitingSignIn.current = card;
        navigation.navigate('Welcome', {for: 'SavedPlaces'});
        return;
      }
      const {error} = await send({card, saved});
      if (error) {
        toast(error.message);
      }
    },
    [isSignedIn, navigation, send, toast],
  );

  useEffect(() => {
    const forget = () => (awaitingSignIn.current = null);
    if (isSignedIn && awaitingSignIn.current) {
      setSaved(awaitingSignIn.current, true);
      forget();
    }
    // Coming back still signed out takes the tap back.
    return navigation.addListener('focus', forget);
  }, [isSignedIn, navigation, setSaved]);

  const savedIds = useMemo(() => new Set(cards?.map(({id}) => id)), [cards]);
  return {savedIds, setSaved};
}
