import {WEEKS_OF_MONTH} from '@ongi/rules/places/vocabulary';
import {WEEKDAYS} from '@ongi/rules/time';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup, toggled} from '../../components/controls/Chip.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {FieldFrame} from '../Admin/editing/ChipsField.jsx';

/** Closings like "2nd and 4th Tuesday": first the weekday, then its weeks. */
export function ClosedWeeksField({form}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'closedWeeks',
  });
  const weeksOf = field.value;
  const set = (weekday, weeks) =>
    field.onChange({...weeksOf, [weekday]: weeks});
  return (
    <FieldFrame name="closedWeeks" optional problem={fieldState.error?.message}>
      <ChipGroup label={t('admin.fields.closedWeeks')}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            plain
            label={t(`common.weekdaysShort.${weekday}`)}
            selected={Boolean(weeksOf[weekday])}
            onPress={() => set(weekday, weeksOf[weekday] ? null : [])}
          />
        ))}
      </ChipGroup>
      {WEEKDAYS.filter(weekday => weeksOf[weekday]).map(weekday => {
        const day = t(`common.weekdays.${weekday}`);
        const question = t('admin.hours.whichWeeks', {day});
        return (
          <Stack key={weekday} gap="none">
            <Text variant="eyebrow">{question}</Text>
            <ChipGroup label={question}>
              {WEEKS_OF_MONTH.map(week => (
                <Chip
                  key={week}
                  plain
                  label={t(`catalog.weeks.${week}`)}
                  aria-label={`${t(`catalog.weeks.${week}`)} ${day}`}
                  selected={weeksOf[weekday].includes(week)}
                  onPress={() => set(weekday, toggled(weeksOf[weekday], week))}
                />
              ))}
            </ChipGroup>
          </Stack>
        );
      })}
    </FieldFrame>
  );
}
