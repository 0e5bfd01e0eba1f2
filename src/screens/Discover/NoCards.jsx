import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {GridSkeleton} from './PlaceGrid.jsx';

/** Says why the grid is empty. */
export function NoCards({query, hasPlaces, onClear}) {
  const {t} = useTranslation();
  if (!query.currentData) {
    return <Loaded query={query} skeleton={<GridSkeleton />} />;
  }
  // A match may be among the cards that are still on their way.
  if (query.hasNextPage && !query.error) {
    return <GridSkeleton />;
  }
  return hasPlaces ? (
    <EmptyState
      icon="magnify"
      title={t('discover.noMatch')}
      message={t('discover.noMatchHelp')}>
      <Button label={t('discover.clearFilters')} onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="spa-outline"
      title={t('discover.noPlaces')}
      message={t('discover.noPlacesHelp')}
    />
  );
}
