import {useTranslation} from 'react-i18next';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAvailabilityQuery} from '../../store/desk.js';
import {ClosedDates} from './ClosedDates.jsx';
import {PauseControl} from './PauseControl.jsx';

export default function Availability() {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.Availability')}>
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
