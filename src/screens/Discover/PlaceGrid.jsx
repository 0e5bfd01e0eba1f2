import {kilometersTo} from '@ongi/rules/places/distance';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Bone, Skeleton} from '../../components/skeleton/Skeleton.jsx';
import {LazyList} from '../../components/states/PagedList.jsx';
import {size, space} from '../../theme.js';
import {PlaceCard} from './PlaceCard.jsx';

const COLUMN_WIDTH = 230;
const ROWS_IN_VIEW = 2;
const HALF_GAP = space.md / 2;

function useGrid() {
  const width = Math.min(useWindowDimensions().width, size.wide);
  const columns = Math.max(2, Math.floor(width / COLUMN_WIDTH));
  const cell = useMemo(
    () => [styles.cell, {width: `${100 / columns}%`}],
    [columns],
  );
  return {columns, cell};
}

// Keyed by position, the cards on screen are refilled when a filter changes,
// which takes much less time than building new ones.
const byPosition = (card, index) => String(index);

/** A card below the first rows is refilled after those have been painted. */
function InTurn({isInView, children}) {
  const lagging = useDeferredValue(children);
  return isInView ? children : lagging;
}

/** Cards in two columns, or more in a wide window. `concerns` are those asked for. */
export function PlaceGrid({
  cards,
  concerns = [],
  position,
  savedIds,
  setSaved,
  ...props
}) {
  const navigation = useNavigation();
  const {columns, cell} = useGrid();
  const open = useCallback(
    placeId => navigation.navigate('PlaceDetail', {placeId}),
    [navigation],
  );
  return (
    <LazyList
      {...props}
      key={columns}
      data={cards}
      numColumns={columns}
      keyExtractor={byPosition}
      initialNumToRender={ROWS_IN_VIEW}
      maxToRenderPerBatch={1}
      columnWrapperStyle={styles.row}
      onScrollBeginDrag={Keyboard.dismiss}
      renderItem={({item: card, index}) => (
        <InTurn isInView={index < columns * ROWS_IN_VIEW}>
          <PlaceCard
            card={card}
            leadingConcern={concerns.find(each => card.concerns.includes(each))}
            kilometers={kilometersTo(card, position)}
            saved={savedIds.has(card.id)}
            setSaved={setSaved}
            onOpen={open}
            style={cell}
          />
        </InTurn>
      )}
    />
  );
}

export function GridSkeleton() {
  const {columns, cell} = useGrid();
  return (
    <Skeleton>
      <Inline gap="none" wrap style={styles.row}>
        {Array.from({length: columns * 2}, (_, index) => (
          <Stack key={index} gap="sm" style={cell}>
            <Bone aspectRatio={1} />
            <Bone width="40%" />
            <Bone />
            <Bone width="60%" />
          </Stack>
        ))}
      </Inline>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.gutter - HALF_GAP},
  cell: {paddingHorizontal: HALF_GAP, paddingBottom: space.lg},
});
