import {endOf, timesOf} from '@ongi/rules/bookings/slots';
import {visitsAround} from '@ongi/rules/desk/visits';
import {koreaTime} from '@ongi/rules/time';
import {Choice} from '../../components/controls/Choice.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useDeskWords} from './useDeskWords.js';

const MAX_VISITS_LISTED = 3;

function TimeChoice({booking, time, hasStarted, ...props}) {
  const {t, partyText, timeText} = useDeskWords();
  const visits = visitsAround(booking, time, booking.nearbyVisits).sort(
    (a, b) => b.overlaps - a.overlaps,
  );
  const lines = visits.slice(0, MAX_VISITS_LISTED).map(visit =>
    t(visit.overlaps ? 'desk.times.overlapping' : 'desk.times.nearby', {
      from: koreaTime(visit.confirmedStart),
      until: koreaTime(endOf(visit)),
      party: partyText(visit),
    }),
  );
  if (visits.length > lines.length) {
    lines.push(
      t('desk.times.moreVisits', {amount: visits.length - lines.length}),
    );
  }
  const around = lines.join('\n') || t('desk.times.clear');
  return (
    <Choice
      {...props}
      boxed
      disabled={hasStarted}
      label={timeText(time)}
      detail={hasStarted ? t('desk.times.started') : around}
    />
  );
}

/** The times a guest asked for: radio rows with `onPick`, and otherwise a plain list. */
export function RequestedTimes({booking, now, picked, onPick}) {
  const {t, timeText} = useDeskWords();
  const title = t('desk.times.title');
  return (
    <Section title={title} hint={t('common.koreaTime')}>
      <Stack gap="sm" role={onPick ? 'radiogroup' : 'group'} aria-label={title}>
        {timesOf(booking.options).map(time =>
          onPick ? (
            <TimeChoice
              key={time.start}
              booking={booking}
              time={time}
              hasStarted={time.start <= now}
              checked={time.start === picked?.start}
              onPress={() => onPick(time.start)}
            />
          ) : (
            <Fact key={time.start} icon="clock-outline">
              {timeText(time)}
            </Fact>
          ),
        )}
      </Stack>
    </Section>
  );
}
