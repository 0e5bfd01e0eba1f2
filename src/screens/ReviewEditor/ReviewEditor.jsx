import {reviewRefusals} from '@ongi/rules/reviews/refusals';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useBookingQuery} from '../../store/bookings.js';
import {useReviewOfBookingQuery} from '../../store/reviews.js';
import {ReviewForm} from './ReviewForm.jsx';

export default function ReviewEditor({
  navigation,
  route: {
    params: {bookingId},
  },
}) {
  const {t} = useTranslation();
  const bookingQuery = useBookingQuery(bookingId);
  const reviewQuery = useReviewOfBookingQuery(bookingId);
  const booking = bookingQuery.currentData;
  const review = reviewQuery.currentData?.review;

  const showBooking = () => navigation.popTo('BookingDetail', {bookingId});
  function leave() {
    // A slow save can end after its author has moved on.
    if (navigation.isFocused()) {
      const {routes, index} = navigation.getState();
      routes[index - 1]?.name === 'MyReviews'
        ? navigation.goBack()
        : showBooking();
    }
  }

  return (
    <Screen title={t(review ? 'reviews.edit' : 'reviews.write')}>
      <Loaded query={booking ? reviewQuery : bookingQuery}>
        {() =>
          booking.status === 'completed' ? (
            <ReviewForm
              key={bookingId}
              booking={booking}
              review={review}
              onDone={leave}
            />
          ) : (
            <EmptyState
              icon="calendar-clock-outline"
              title={t('reviews.editor.notCompleted')}
              message={reviewRefusals.notCompleted.message}>
              <Button
                label={t('reviews.editor.viewBooking')}
                onPress={showBooking}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
