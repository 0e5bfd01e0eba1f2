import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space, TIGHT_TEXT_SCALE} from '../../theme.js';

const RIBBON_HEIGHT = 22;

export function Ribbon({label}) {
  return (
    <View style={styles.ribbon}>
      <Text
        variant="eyebrow"
        color="page"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
      <View style={styles.notch} />
    </View>
  );
}

export function RatingCapsule({card}) {
  const {t} = useTranslation();
  const rating = card.ratingAvg.toFixed(1);
  return (
    <View
      role="img"
      aria-label={t('discover.card.rated', {rating, count: card.ratingCount})}
      style={styles.capsule}>
      <Icon name="star" size={14} color="brand" />
      <Text
        variant="caption"
        weight="medium"
        color="heading"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {`${rating} (${card.ratingCount})`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    position: 'absolute',
    top: space.md - 1,
    left: 0,
    height: RIBBON_HEIGHT,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.xs,
    backgroundColor: palette.brand,
  },
  // Where a clear border meets two coloured ones, they form the swallowtail.
  notch: {
    position: 'absolute',
    right: 1 - space.sm,
    borderTopWidth: RIBBON_HEIGHT / 2,
    borderBottomWidth: RIBBON_HEIGHT / 2,
    borderRightWidth: space.sm,
    borderColor: palette.brand,
    borderRightColor: palette.clear,
  },
  capsule: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs - 1,
    paddingLeft: space.sm - 2,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
});
