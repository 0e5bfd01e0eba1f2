import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.jsx';
import {useGoToTab} from '../../components/navigation.js';
import {Notice} from '../../components/Notice.jsx';
import {ActionBar} from '../../components/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useAnnouncement} from '../../components/useAnnouncement.js';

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
