import {toggleDate, toggleSlot} from '@ongi/rules/bookings/draft';
import {MAX_SLOTS_PER_DATE} from '@ongi/rules/bookings/limits';
import {bookableDates, offeredSlots} from '@ongi/rules/bookings/slots';
import {formatDate} from '@ongi/rules/format';
import {useMemo, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Calendar} from '../../components/calendar/Calendar.jsx';
import {SlotChips} from '../../components/calendar/SlotChips.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';

function DateTimes({offer, option: {date, slots}, onSlot, onRemove, onLayout}) {
  const {t} = useTranslation();
  // A picked slot that has since lapsed stays until sending names it.
  const shown = [...new Set([...offeredSlots(offer, date), ...slots])].sort();
  return (
    <Stack gap="sm" style={styles.date} onLayout={onLayout}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="subtitle" heading={3}>
            {formatDate(date)}
          </Text>
          <Text variant="caption">
            {t('bookings.form.timesPicked', {
              amount: slots.length,
              max: MAX_SLOTS_PER_DATE,
            })}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          size={20}
          color="caption"
          label={t('bookings.form.removeDate', {date: formatDate(date)})}
          onPress={onRemove}
        />
      </Inline>
      {shown.length === 0 && <Text>{t('bookings.form.noTimesLeft')}</Text>}
      <SlotChips date={date} slots={shown} selected={slots} onPress={onSlot} />
    </Stack>
  );
}

/** `onTimesShown` gets the position of the times of a date that was just picked. */
export function TimeFields({form, offer, onHint, onTimesShown}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'options'});
  const justPicked = useRef(null);
  const dates = useMemo(
    () => ({
      ...bookableDates(offer),
      isEnabled: date => offeredSlots(offer, date).length > 0,
    }),
    [offer],
  );

  function take({options, hint}) {
    onHint(hint);
    field.onChange(options);
  }
  function pressDate(date) {
    justPicked.current = date;
    take(toggleDate(field.value, date));
  }
  function reportPosition(date, {nativeEvent}) {
    if (justPicked.current === date) {
      justPicked.current = null;
      onTimesShown(nativeEvent.layout.y);
    }
  }

  return (
    <>
      <Section
        title={t('bookings.form.dates')}
        hint={t('bookings.form.datesHint')}>
        <Calendar
          {...dates}
          selected={field.value.map(({date}) => date)}
          onPress={pressDate}
        />
      </Section>
      {field.value.map(option => (
        <DateTimes
          key={option.date}
          offer={offer}
          option={option}
          onSlot={slot =>
            take(toggleSlot(field.value, {date: option.date, slot}))
          }
          onRemove={() => pressDate(option.date)}
          onLayout={event => reportPosition(option.date, event)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  date: {
    marginHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
});
