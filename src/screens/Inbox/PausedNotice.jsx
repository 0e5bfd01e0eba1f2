import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {Notice} from '../../components/states/Notice.jsx';
import {useAvailabilityQuery} from '../../store/desk.js';

/** A pause that one shift forgets would look to the next like a quiet day. */
export function PausedNotice() {
  const {t} = useTranslation();
  const goToTab = useGoToTab();
  return useAvailabilityQuery().data?.requestsPaused ? (
    <Stack padded>
      <Notice
        icon="pause-circle-outline"
        message={t('desk.availability.paused.title')}>
        <Button
          kind="link"
          label={t('desk.inbox.openAvailability')}
          onPress={() => goToTab('Availability')}
        />
      </Notice>
    </Stack>
  ) : null;
}
