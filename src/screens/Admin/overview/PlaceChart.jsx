import {MEASURES} from '@ongi/rules/admin/vocabulary';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ViewChips} from '../../../components/controls/ViewChips.jsx';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Row} from '../../../components/layout/Row.jsx';
import {Section} from '../../../components/layout/Section.jsx';
import {useIsWide} from '../../../components/layout/SplitView.jsx';
import {Meter} from '../../../components/marks/Meter.jsx';
import {Text} from '../../../components/Text.jsx';
import {space} from '../../../theme.js';
import {FullWidth} from '../lists/FullWidth.jsx';
import {describeMeasure} from './describeMeasure.js';

const fullScaleOf = (measure, places) =>
  Math.max(1, ...places.map(place => place[measure]));

function Bar({measure, place, places}) {
  const {t} = useTranslation();
  return (
    <Inline>
      <Meter
        accessible
        role="img"
        aria-label={t(`admin.overview.measures.${measure}`)}
        share={place[measure] / fullScaleOf(measure, places)}
        style={styles.meter}
      />
      <Text weight="medium" color="heading" style={styles.value}>
        {describeMeasure(t, measure, place[measure])}
      </Text>
    </Inline>
  );
}

/** A wide window charts all three measures, and a phone the one that is sorted by. */
export function PlaceChart({overview: {places, placeCount}, sort, onSort}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  if (placeCount === 0) {
    return null;
  }
  const measures = isWide ? MEASURES : [sort];
  const nameOf = measure => t(`admin.overview.measures.${measure}`);
  return (
    <Section
      title={t('admin.overview.byPlace')}
      hint={t(`admin.overview.sorts.${sort}`)}>
      <FullWidth>
        <ViewChips
          label={t('admin.overview.sortBy')}
          views={MEASURES}
          current={sort}
          labelOf={nameOf}
          onSelect={onSort}
        />
        {isWide && (
          <Inline gap="lg" aria-hidden style={styles.headings}>
            {[t('admin.fields.place'), ...measures.map(nameOf)].map(heading => (
              <Text key={heading} variant="eyebrow" color="caption" grow>
                {heading}
              </Text>
            ))}
          </Inline>
        )}
        {places.map(place => (
          <Row
            key={place.id}
            onPress={() => navigation.navigate('AdminPlace', {id: place.id})}
            style={isWide ? styles.columns : styles.lines}>
            <Text color="heading" numberOfLines={1} grow={isWide}>
              {place.name}
            </Text>
            {measures.map(measure => (
              <Stack key={measure} grow={isWide}>
                <Bar measure={measure} place={place} places={places} />
              </Stack>
            ))}
          </Row>
        ))}
      </FullWidth>
      {placeCount > places.length && (
        <Text variant="caption">
          {t('admin.overview.firstOf', {shown: places.length, placeCount})}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  headings: {paddingHorizontal: space.gutter, paddingTop: space.md},
  columns: {gap: space.lg},
  lines: {flexDirection: 'column', alignItems: 'stretch', gap: 0},
  meter: {flex: 1},
  value: {minWidth: 60, fontVariant: ['tabular-nums']},
});
