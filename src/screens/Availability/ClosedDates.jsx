import {closableDates} from '@ongi/rules/desk/closings';
import {formatDate} from '@ongi/rules/format';
import {isClosedOn} from '@ongi/rules/places/hours';
import {useState} from 'react';
import {Calendar} from '../../components/calendar/Calendar.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {MenuRow} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useServerNow} from '../../store/clock.js';
import {useDeskWords} from '../DeskBooking/useDeskWords.js';
import {ClosingSheet} from './ClosingSheet.jsx';

export function ClosedDates({place}) {
  const {t, language} = useDeskWords();
  const now = useServerNow();
  // What the sheet offers is fixed as it opens, whatever a colleague does meanwhile.
  const [asked, setAsked] = useState(null);
  const closedDates = place.closings.map(({date}) => date);
  const ask = date => setAsked({date, isClosed: closedDates.includes(date)});
  return (
    <>
      <Section title={t('desk.closings.title')} hint={t('desk.closings.hint')}>
        <Calendar
          {...closableDates(now)}
          selected={closedDates}
          isEnabled={date => !isClosedOn(place, date)}
          onPress={ask}
        />
      </Section>
      {place.closings.map(({date, bookingCount}) => (
        <MenuRow
          key={date}
          icon="calendar-remove-outline"
          title={formatDate(date, language)}
          detail={t('desk.closings.closed')}
          trailing={
            bookingCount > 0 ? (
              <Stack>
                <Tag
                  tone="waiting"
                  icon="alert-outline"
                  label={t('desk.closings.remaining', {count: bookingCount})}
                />
              </Stack>
            ) : undefined
          }
          onPress={() => ask(date)}
        />
      ))}
      <Stack padded>
        <Text variant="caption">{t('desk.closings.regular')}</Text>
      </Stack>
      {asked && (
        <ClosingSheet {...asked} now={now} onClose={() => setAsked(null)} />
      )}
    </>
  );
}
