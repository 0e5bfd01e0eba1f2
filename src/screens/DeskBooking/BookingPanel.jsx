import {bookingAt} from '@ongi/rules/bookings/states';
import {timesAhead} from '@ongi/rules/desk/closings';
import {mayAnswer} from '@ongi/rules/desk/permissions';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CallButton} from '../../components/controls/CallButton.jsx';
import {BelowFold} from '../../components/layout/BelowFold.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {unringed, usePaneFocus} from '../../components/screen/focus.js';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {useServerNow} from '../../store/clock.js';
import {useDeskBookingQuery} from '../../store/desk.js';
import {useUser} from '../../store/session.js';
import {AnswerBar} from './AnswerBar.jsx';
import {BookingHeader} from './BookingHeader.jsx';
import {BookingNotices} from './BookingNotices.jsx';
import {CancelSheet} from './CancelSheet.jsx';
import {DeclineSheet} from './DeclineSheet.jsx';
import {GuestWishes} from './GuestWishes.jsx';
import {History} from './History.jsx';
import {RequestedTimes} from './RequestedTimes.jsx';

const sheets = {decline: DeclineSheet, cancel: CancelSheet};

const OpenBooking = memo(function BookingAtDesk({stored}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const booking = bookingAt(stored, now);
  const canAnswer = mayAnswer(useUser(), booking);
  const [pickedStart, setPickedStart] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [conflict, setConflict] = useState(null);
  // An answer takes away the button that had the focus.
  const [answers, setAnswers] = useState(0);
  const panelFocus = usePaneFocus(answers);

  // A picked time that starts meanwhile is not swapped for another unasked.
  const time = timesAhead(booking, now).find(
    ({start}) => pickedStart === null || start === pickedStart,
  );
  const phone = booking.traveler?.phone;
  const OpenSheet = sheets[sheet];

  function settle(refusal) {
    setSheet(null);
    setConflict(refusal);
    setAnswers(count => count + 1);
  }

  return (
    <Stack gap="none" grow {...panelFocus} style={unringed}>
      {conflict && (
        <Stack padded>
          <ProblemNotice problem={conflict} />
        </Stack>
      )}
      <ScrollBody key={booking.status}>
        <BookingHeader booking={booking} />
        <BookingNotices booking={booking} canAnswer={canAnswer} />
        <GuestWishes booking={booking} />
        {!booking.confirmedStart && (
          <RequestedTimes
            booking={booking}
            now={now}
            picked={time}
            onPick={
              canAnswer && booking.status === 'request' ? setPickedStart : null
            }
          />
        )}
        {phone ? (
          <Stack padded>
            <CallButton phone={phone} label={t('desk.booking.call', {phone})} />
          </Stack>
        ) : null}
        <BelowFold>
          <History booking={booking} />
        </BelowFold>
      </ScrollBody>
      <AnswerBar
        booking={booking}
        now={now}
        time={time}
        canAnswer={canAnswer}
        onOpenSheet={setSheet}
        onSettled={settle}
      />
      {OpenSheet && (
        <OpenSheet
          booking={booking}
          now={now}
          onSettled={settle}
          onClose={() => setSheet(null)}
        />
      )}
    </Stack>
  );
});

/** One booking as a desk sees it, with its actions pinned below. It fills its parent. */
export function BookingPanel({bookingId}) {
  return (
    <Loaded query={useDeskBookingQuery(bookingId)}>
      {booking => <OpenBooking key={booking.id} stored={booking} />}
    </Loaded>
  );
}
