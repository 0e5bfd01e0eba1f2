import {MAX_DAYS_AHEAD, MAX_SUGGESTED_TIMES} from '@ongi/rules/bookings/limits';
import {offeredSlots, slotProblem} from '@ongi/rules/bookings/slots';
import {formatDate} from '@ongi/rules/format';
import {addDays, instantOf, koreaDate} from '@ongi/rules/time';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Calendar} from '../../components/calendar/Calendar.jsx';
import {SlotChips} from '../../components/calendar/SlotChips.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {FieldProblem} from '../../components/forms/TextField.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {useDeskWords} from './useDeskWords.js';

const startOf = ({date, slot}) => instantOf(date, slot);

function TimePicker({offer, wishedDate, times, onToggle}) {
  const {t, language} = useDeskWords();
  const today = koreaDate(offer.now);
  const [date, setDate] = useState(wishedDate < today ? today : wishedDate);
  const slots = offeredSlots(offer, date);
  return (
    <>
      <Calendar
        first={today}
        last={addDays(today, MAX_DAYS_AHEAD)}
        opensOn={date}
        selected={[date]}
        isEnabled={day => offeredSlots(offer, day).length > 0}
        onPress={setDate}
      />
      <Text variant="subtitle">{`${formatDate(date, language)} · ${t('common.koreaTime')}`}</Text>
      {slots.length === 0 && (
        <Text color="caption">{t('desk.otherTimes.noneLeft')}</Text>
      )}
      <SlotChips
        date={date}
        slots={slots}
        selected={times
          .filter(time => time.date === date)
          .map(time => time.slot)}
        onPress={slot => onToggle({date, slot})}
      />
    </>
  );
}

/**
 * A decline's `suggestedTimes`, in two parts: the `picker`, which scrolls, and the
 * `summary` of what is picked, which has to stay in view.
 */
export function useOtherTimes(form, booking, now) {
  const {t, timeText} = useDeskWords();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'suggestedTimes',
  });
  const [isPicking, setPicking] = useState(false);
  const [hitLimit, setHitLimit] = useState(false);
  const times = field.value;
  const offer = booking.offer && {...booking.offer, now};

  function toggle(time) {
    const others = times.filter(each => startOf(each) !== startOf(time));
    const next = others.length < times.length ? others : [...times, time];
    setHitLimit(next.length > MAX_SUGGESTED_TIMES);
    if (next.length <= MAX_SUGGESTED_TIMES) {
      field.onChange(next.sort((a, b) => startOf(a) - startOf(b)));
    }
  }

  // The server names a lost time in English, so the sentence is made here.
  function problem() {
    const lost = offer ? times.filter(time => slotProblem(offer, time)) : [];
    if (lost.length > 0) {
      return t('desk.otherTimes.lost', {times: lost.map(timeText).join(' · ')});
    }
    if (fieldState.error) {
      return t('desk.otherTimes.someLost');
    }
    return (
      hitLimit && t('desk.otherTimes.limit', {amount: MAX_SUGGESTED_TIMES})
    );
  }

  const picker = offer && (
    <Stack gap="sm">
      {isPicking ? (
        <Text variant="subtitle" heading={3}>
          {t('desk.otherTimes.open')}
        </Text>
      ) : (
        <Button
          kind="outline"
          icon="calendar-clock-outline"
          label={t('desk.otherTimes.open')}
          onPress={() => setPicking(true)}
        />
      )}
      <Text variant="caption">
        {t('desk.otherTimes.hint', {amount: MAX_SUGGESTED_TIMES})}
      </Text>
      {isPicking && (
        <TimePicker
          offer={offer}
          wishedDate={booking.options[0].date}
          times={times}
          onToggle={toggle}
        />
      )}
    </Stack>
  );
  const summary = times.length > 0 && (
    <Stack gap="none">
      <Text variant="caption">{t('desk.booking.suggested')}</Text>
      <ChipGroup label={t('desk.booking.suggested')}>
        {times.map(time => (
          <Chip
            key={startOf(time)}
            label={timeText(time)}
            selected
            onPress={() => toggle(time)}
          />
        ))}
      </ChipGroup>
      <FieldProblem message={problem()} />
    </Stack>
  );
  return {picker, summary};
}
