import {findPlaces, NO_FILTERS, SORTS} from '@ongi/rules/places/filter';
import {MAX_SEARCH_LENGTH} from '@ongi/rules/places/limits';
import {concernsMeantBy} from '@ongi/rules/places/search';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {SearchField} from '../../components/forms/TextField.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {StaleBanner} from '../../components/states/StaleBanner.jsx';
import {useCatalog} from '../../store/places.js';
import {usePosition} from '../../store/position.js';
import {space} from '../../theme.js';
import {useSaving} from '../SavedPlaces/useSaving.js';
import {countedPlaces} from './counts.js';
import {Needs} from './Needs.jsx';
import {NoCards} from './NoCards.jsx';
import {PlaceGrid} from './PlaceGrid.jsx';
import {SortAndFilter} from './SortAndFilter.jsx';

function summaryOf(t, query, count) {
  const counted = countedPlaces(t, count);
  return query.hasNextPage ? t('discover.countSoFar', {counted}) : counted;
}

export default function Discover({navigation}) {
  const {t} = useTranslation();
  const {query, cards} = useCatalog();
  const {position, locate} = usePosition();
  const {savedIds, setSaved} = useSaving();
  const grid = useRef(null);
  const [criteria, setCriteria] = useState({...NO_FILTERS, sort: SORTS[0]});
  // Takes the criteria that change, or a function that makes them from those before.
  const change = useCallback(changes => {
    setCriteria(before => ({
      ...before,
      ...(typeof changes === 'function' ? changes(before) : changes),
    }));
    grid.current.scrollToOffset({offset: 0, animated: false});
  }, []);
  const matches = useMemo(
    () => findPlaces(cards, {...criteria, position}),
    [cards, criteria, position],
  );

  const savedLink = (
    <IconButton
      icon="heart-outline"
      label={t('discover.saved.title')}
      onPress={() => navigation.navigate('SavedPlaces')}
    />
  );
  return (
    <Screen wide action={savedLink}>
      <SearchField
        label={t('discover.search')}
        value={criteria.search}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={search => change({search})}
        style={styles.search}
      />
      {query.currentData && <StaleBanner query={query} />}
      <View style={styles.results}>
        {cards.length > 0 && (
          <SortAndFilter
            cards={cards}
            criteria={criteria}
            locate={locate}
            onChange={change}
          />
        )}
        <PlaceGrid
          ref={grid}
          cards={matches}
          concerns={[...criteria.concern, ...concernsMeantBy(criteria.search)]}
          position={position}
          savedIds={savedIds}
          setSaved={setSaved}
          onRefresh={query.refetch}
          ListHeaderComponent={
            <Needs
              filters={criteria}
              onChange={change}
              summary={query.currentData && summaryOf(t, query, matches.length)}
            />
          }
          empty={
            <NoCards
              query={query}
              hasPlaces={cards.length > 0}
              onClear={() => change(NO_FILTERS)}
            />
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.gutter, marginBottom: space.md},
  // The bar shows under the cards, but Tab reaches it before their endless list.
  results: {flex: 1, flexDirection: 'column-reverse'},
});
