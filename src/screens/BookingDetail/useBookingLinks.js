import {useNavigation} from '@react-navigation/native';

/** The screens that a booking leads to. */
export function useBookingLinks({id: bookingId, placeId, programId}) {
  const {push} = useNavigation();
  return {
    openBooking: other => push('BookingDetail', {bookingId: other.id}),
    openPass: () => push('VisitPass', {bookingId}),
    viewPlace: () => push('PlaceDetail', {placeId, bookingId}),
    viewProgram: () => push('ProgramDetail', {placeId, programId, bookingId}),
    rebook: () => push('RequestForm', {placeId, programId}),
    changeTime: () =>
      push('RequestForm', {placeId, programId, replacesId: bookingId}),
  };
}
