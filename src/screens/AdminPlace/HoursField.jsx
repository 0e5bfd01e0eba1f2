import {byWeekday} from '@ongi/rules/admin/forms';
import {WEEKDAYS} from '@ongi/rules/time';
import {useController} from 'react-hook-form';
import {FieldFrame} from '../Admin/editing/ChipsField.jsx';
import {DayHours, tidied} from './DayHours.jsx';

export function HoursField({form}) {
  const {field, fieldState} = useController({
    control: form.control,
    name: 'hours',
  });
  const hours = field.value;
  const source = WEEKDAYS.find(day => hours[day].isOpen);
  const copyToAll = () =>
    field.onChange(byWeekday(() => tidied(hours[source])));
  return (
    <FieldFrame name="hours">
      {WEEKDAYS.map(weekday => (
        <DayHours
          key={weekday}
          weekday={weekday}
          day={hours[weekday]}
          problem={fieldState.error?.[weekday]?.message}
          onChange={day => field.onChange({...hours, [weekday]: day})}
          onCopy={weekday === source && copyToAll}
        />
      ))}
    </FieldFrame>
  );
}
