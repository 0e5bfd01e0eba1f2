import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/states/Notice.jsx';
import {useAdminSummaryQuery} from '../../store/admin.js';

/** Shows once travelers can book in a year whose holidays the server does not know. */
export function HolidayWarning() {
  const {t} = useTranslation();
  const year = useAdminSummaryQuery().data?.unknownHolidayYear;
  return year ? (
    <Notice tone="waiting" message={t('admin.unknownHolidays', {year})} />
  ) : null;
}
