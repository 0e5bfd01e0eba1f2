import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useSavedPlacesQuery} from '../../store/places.js';
import {usePosition} from '../../store/position.js';
import {useUser} from '../../store/session.js';
import {GridSkeleton, PlaceGrid} from '../Discover/PlaceGrid.jsx';
import {useSaving} from './useSaving.js';

function NothingSaved() {
  const {t} = useTranslation();
  const goToTab = useGoToTab();
  return (
    <EmptyState
      icon="heart-outline"
      title={t('discover.saved.empty')}
      message={t('discover.saved.emptyHelp')}>
      <Button
        label={t('discover.saved.browse')}
        onPress={() => goToTab('Discover')}
      />
    </EmptyState>
  );
}

export default function SavedPlaces() {
  const {t} = useTranslation();
  const query = useSavedPlacesQuery(undefined, {skip: !useUser()});
  const {savedIds, setSaved} = useSaving();
  const {position} = usePosition();
  return (
    <Screen wide title={t('discover.saved.title')}>
      <Loaded query={query} skeleton={<GridSkeleton />}>
        {({items}) => (
          <PlaceGrid
            cards={items}
            position={position}
            savedIds={savedIds}
            setSaved={setSaved}
            onRefresh={query.refetch}
            empty={<NothingSaved />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
