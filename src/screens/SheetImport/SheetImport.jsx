import {useTranslation} from 'react-i18next';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {Preview} from './Preview.jsx';
import {Start} from './Start.jsx';
import {useSheetImport} from './useSheetImport.js';

export default function SheetImport() {
  const {t} = useTranslation();
  const job = useSheetImport();
  const {result, isSaved} = job;
  const {question} = useLeaveGuard(
    !isSaved &&
      Boolean(result?.rows.some(({action}) => action !== 'unchanged')),
  );
  return (
    <Screen
      wide={Boolean(result) && !isSaved}
      title={t(result ? `sheets.${result.kind}.title` : 'sheets.title')}>
      {result ? <Preview job={job} /> : <Start job={job} />}
      {question}
    </Screen>
  );
}
