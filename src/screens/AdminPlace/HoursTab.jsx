import {HOLIDAY_GROUPS, SLOT_MINUTES} from '@ongi/rules/places/vocabulary';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../components/controls/Choice.jsx';
import {Divider} from '../../components/layout/Layout.jsx';
import {ChipsField} from '../Admin/editing/ChipsField.jsx';
import {HolidayWarning} from '../Admin/HolidayWarning.jsx';
import {ClosedDatesField} from './ClosedDatesField.jsx';
import {ClosedWeeksField} from './ClosedWeeksField.jsx';
import {HoursField} from './HoursField.jsx';

export function HoursTab({form}) {
  const {t} = useTranslation();
  const {control} = form;
  const closedHolidays = useWatch({control, name: 'closedHolidays'});
  const {field: paused} = useController({control, name: 'requestsPaused'});
  return (
    <>
      <HoursField form={form} />
      <ChipsField
        form={form}
        name="slotMinutes"
        choices={SLOT_MINUTES}
        labelOf={minutes => t('admin.hours.every', {minutes})}
      />
      <Divider />
      <ClosedWeeksField form={form} />
      <ChipsField
        form={form}
        name="closedHolidays"
        optional
        choices={HOLIDAY_GROUPS}
        labelOf={group => t(`catalog.holidays.${group}`)}
      />
      {closedHolidays.length > 0 && <HolidayWarning />}
      <ClosedDatesField form={form} />
      <Divider />
      <Choice
        role="checkbox"
        label={t('admin.fields.requestsPaused')}
        detail={t('admin.hints.requestsPaused')}
        checked={paused.value}
        onPress={() => paused.onChange(!paused.value)}
      />
    </>
  );
}
