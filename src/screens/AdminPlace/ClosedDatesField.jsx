import {closableDates} from '@ongi/rules/desk/closings';
import {formatDate} from '@ongi/rules/format';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Calendar} from '../../components/calendar/Calendar.jsx';
import {Chip, ChipGroup, toggled} from '../../components/controls/Chip.jsx';
import {useServerNow} from '../../store/clock.js';
import {FieldFrame} from '../Admin/editing/ChipsField.jsx';

export function ClosedDatesField({form}) {
  const {t} = useTranslation();
  const {first, last} = closableDates(useServerNow());
  const {field, fieldState} = useController({
    control: form.control,
    name: 'closedDates',
  });
  const toggle = date => field.onChange(toggled(field.value, date).sort());
  const ahead = field.value.filter(date => date >= first);
  return (
    <FieldFrame name="closedDates" optional problem={fieldState.error?.message}>
      <Calendar
        first={first}
        last={last}
        selected={field.value}
        onPress={toggle}
      />
      <ChipGroup label={t('admin.fields.closedDates')}>
        {ahead.map(date => (
          <Chip
            key={date}
            selected
            label={formatDate(date)}
            aria-label={t('admin.hours.closedOn', {date: formatDate(date)})}
            onPress={() => toggle(date)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
