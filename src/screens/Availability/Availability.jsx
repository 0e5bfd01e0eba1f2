import {useTranslation} from 'react-i18next';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAvailabilityQuery} from '../../store/desk.js';
import {SignedInAs} from '../Inbox/SignedInAs.jsx';
import {ClosedDates} from './ClosedDates.jsx';
import {PauseControl} from './PauseControl.jsx';

export default function Availability() {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.Availability')} action={<SignedInAs />}>
      <Loaded query={useAvailabilityQuery()}>
        {place => (
          <ScrollBody>
            <PauseControl place={place} />
            <ClosedDates place={place} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
