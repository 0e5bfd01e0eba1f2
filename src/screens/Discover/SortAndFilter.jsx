import {formatDate, formatPrice} from '@ongi/rules/format';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {CountBadge} from '../../components/marks/CountBadge.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';
import {FilterSheet} from './FilterSheet.jsx';
import {SortSheet} from './SortSheet.jsx';

/** Half of the bar. Its child gets `close` and gives the sheet that it opens. */
function Opener({icon, title, state, count, children}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.opener}>
        <Icon name={icon} />
        <View style={styles.words}>
          <Inline gap="xs">
            <Text weight="bold" color="heading">
              {title}
            </Text>
            <CountBadge count={count} />
          </Inline>
          <Text variant="caption" numberOfLines={1}>
            {state}
          </Text>
        </View>
      </Tappable>
      {open && children(() => setOpen(false))}
    </>
  );
}

const appliedFilters = (t, {area, maxPriceKrw, openOn}) =>
  [
    openOn && formatDate(openOn),
    maxPriceKrw && t('discover.filter.upTo', {price: formatPrice(maxPriceKrw)}),
    ...area,
  ].filter(Boolean);

export function SortAndFilter({cards, criteria, locate, onChange}) {
  const {t} = useTranslation();
  const applied = appliedFilters(t, criteria);
  return (
    <View style={styles.bar}>
      <Opener
        icon="swap-vertical"
        title={t('discover.sort.title')}
        state={t(`discover.sort.${criteria.sort}`)}>
        {close => (
          <SortSheet
            sort={criteria.sort}
            locate={locate}
            onChoose={sort => onChange({sort})}
            onClose={close}
          />
        )}
      </Opener>
      <View style={styles.rule} />
      <Opener
        icon="tune-variant"
        title={t('discover.filter.title')}
        state={applied.join(' · ') || t('discover.filter.none')}
        count={applied.length}>
        {close => (
          <FilterSheet
            cards={cards}
            filters={criteria}
            onApply={onChange}
            onClose={close}
          />
        )}
      </Opener>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: palette.skeleton},
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 2,
  },
  words: {flexShrink: 1},
  rule: {width: 1, marginVertical: space.sm, backgroundColor: palette.skeleton},
});
