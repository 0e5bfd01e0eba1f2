import {canMessageDesk} from '@ongi/rules/bookings/visit';
import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BelowFold} from '../../components/layout/BelowFold.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {ProgramPreview} from '../../components/places/ProgramPreview.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {
  useBookingQuery,
  useMarkBookingSeenMutation,
} from '../../store/bookings.js';
import {useServerNow} from '../../store/clock.js';
import {DeskMessages} from '../VisitPass/DeskMessages.jsx';
import {BookingFacts} from './BookingFacts.jsx';
import {BookingMenu} from './BookingMenu.jsx';
import {CancelSheet} from './CancelSheet.jsx';
import {History} from './History.jsx';
import {NextStepBar} from './NextStepBar.jsx';
import {Progress} from './Progress.jsx';
import {SuggestedTimes} from './SuggestedTimes.jsx';
import {useScrollToNews} from './useScrollToNews.js';

// A component of its own, so that leaving the screen does not render the page again.
function MarkedSeen({booking: {id, status, unseen}}) {
  const isFocused = useIsFocused();
  const [markSeen] = useMarkBookingSeenMutation();
  useEffect(() => {
    if (unseen && isFocused) {
      markSeen({id, status});
    }
  }, [markSeen, id, status, unseen, isFocused]);
  return null;
}

const Booking = memo(function OpenBooking({booking}) {
  const now = useServerNow();
  const scrollView = useScrollToNews(booking.status);
  // The booking as it stood when its traveler chose to cancel it.
  const [canceling, setCanceling] = useState(null);
  const [conflict, setConflict] = useState(null);

  function startCanceling() {
    setConflict(null);
    setCanceling(booking);
  }

  return (
    <>
      <MarkedSeen booking={booking} />
      <ScrollBody ref={scrollView}>
        <Progress booking={booking} now={now} />
        {booking.suggestedTimes.length > 0 && (
          <SuggestedTimes booking={booking} now={now} />
        )}
        {canMessageDesk(booking, now) && <DeskMessages booking={booking} />}
        <Stack gap="gutter" padded>
          <ProgramPreview
            photo={booking.place.photo}
            placeName={booking.place.name}
            title={booking.programTitle}
            terms={booking}
          />
          <BookingFacts booking={booking} />
        </Stack>
        <BelowFold>
          <BookingMenu booking={booking} now={now} onCancel={startCanceling} />
          <History booking={booking} />
        </BelowFold>
      </ScrollBody>
      <NextStepBar booking={booking} problem={conflict} />
      {canceling && (
        <CancelSheet
          booking={canceling}
          onConflict={setConflict}
          onClose={() => setCanceling(null)}
        />
      )}
    </>
  );
});

export default function BookingDetail({route}) {
  const {t} = useTranslation();
  const query = useBookingQuery(route.params.bookingId);
  return (
    <Screen title={t('bookings.detail.title')}>
      <Loaded query={query}>
        {booking => <Booking key={booking.id} booking={booking} />}
      </Loaded>
    </Screen>
  );
}
