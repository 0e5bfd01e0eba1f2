import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAnnouncement} from '../../components/hooks/useAnnouncement.js';
import {useGoToTab} from '../../components/screen/navigation.js';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';

export function SavedBar({job, views: {create, update}}) {
  const {t} = useTranslation();
  const goToTab = useGoToTab();
  const message = t('sheets.saved', {
    create: create.length,
    update: update.length,
  });
  useAnnouncement(message);
  return (
    <ActionBar>
      <Notice tone="good" message={message}>
        {create.length > 0 && (
          <Text>{t(`sheets.${job.result.kind}.next`)}</Text>
        )}
      </Notice>
      <Button label={t('sheets.done')} onPress={() => goToTab('Admin')} />
      <Button kind="link" label={t('sheets.another')} onPress={job.startOver} />
    </ActionBar>
  );
}
