import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';

export function SaveBar({job: {busy, problem, save}, views}) {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const count = views.create.length + views.update.length;
  const affected = views.booked.reduce(
    (sum, row) => sum + row.affectedBookings,
    0,
  );
  const leavesOut =
    count > 0 && views.refused.length + views.flagged.length > 0;
  return (
    <ActionBar>
      <ProblemNotice problem={problem} />
      {leavesOut && (
        <Text variant="caption" center>
          {t('sheets.leftOut')}
        </Text>
      )}
      <Button
        label={
          busy === 'reading' ? t('sheets.reading') : t('sheets.save', {count})
        }
        missing={!busy && count === 0 && t('sheets.nothingToSave')}
        pending={Boolean(busy)}
        onPress={affected > 0 ? () => setAsking(true) : save}
      />
      {isAsking && (
        <ConfirmSheet
          kind="main"
          title={t('sheets.affected.title')}
          message={t('sheets.affected.message', {count: affected})}
          confirmLabel={t('sheets.affected.confirm')}
          dismissLabel={t('sheets.affected.dismiss')}
          onClose={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            save();
          }}
        />
      )}
    </ActionBar>
  );
}
