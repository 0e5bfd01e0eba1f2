import {SHEET_TYPES} from '@ongi/rules/sheets/vocabulary';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Inline} from '../../components/layout/Layout.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {useDevice} from '../../device/context.js';
import {useDownloadSheetMutation} from '../../store/sheets.js';

export function Download({content, kind}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const [download, {originalArgs}] = useDownloadSheetMutation();
  const {attempt, pending, problem} = useAttempt(async format =>
    files.save(await download({content, kind, format}).unwrap()),
  );
  return (
    <>
      <Inline>
        {Object.keys(SHEET_TYPES).map(format => (
          <Button
            key={format}
            grow
            kind="outline"
            icon="tray-arrow-down"
            label={format.toUpperCase()}
            aria-label={t(`sheets.${content}.download`, {
              type: format.toUpperCase(),
            })}
            pending={pending && originalArgs?.format === format}
            onPress={() => attempt(format)}
          />
        ))}
      </Inline>
      <ProblemNotice problem={problem} />
    </>
  );
}
