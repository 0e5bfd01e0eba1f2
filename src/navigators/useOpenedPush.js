import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../device/context.js';

const screenOfAudience = {traveler: 'BookingDetail', desk: 'DeskBooking'};

function openBooking(navigation, {bookingId, audience}) {
  const screen = screenOfAudience[audience];
  const {name, params} = navigation.getCurrentRoute();
  const isOpen = name === screen && params.bookingId === bookingId;
  if (screen && bookingId && !isOpen) {
    // Above what is open, so that nothing typed there is lost.
    navigation.dispatch(StackActions.push(screen, {bookingId}));
  }
}

/** Opens the booking of a tapped push. `navigation` is null until it is ready. */
export function useOpenedPush(navigation) {
  const {push} = useDevice();
  useEffect(() => {
    if (navigation && push) {
      return push.onOpen(opened => openBooking(navigation, opened));
    }
  }, [navigation, push]);
}
