import {formatPrice} from '@ongi/rules/format';
import {isTopRated, TOP_CONCERNS} from '@ongi/rules/places/cards';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';
import {SaveButton} from '../SavedPlaces/SaveButton.jsx';
import {RatingCapsule, Ribbon} from './CardMarks.jsx';

function distanceText(t, kilometers) {
  const meters = Math.max(Math.round(kilometers * 20), 1) * 50;
  return meters < 1000
    ? t('discover.card.meters', {amount: meters})
    : t('discover.card.kilometers', {
        amount: kilometers.toFixed(kilometers < 10 ? 1 : 0),
      });
}

function ribbonKeyOf(card) {
  if (card.ratingCount === 0) {
    return 'discover.card.new';
  }
  return isTopRated(card) ? 'discover.card.topRated' : null;
}

const dotted = parts => parts.filter(Boolean).join(' · ');

/** `leadingConcern` is the one that the traveler asked for, if any. */
export const PlaceCard = memo(function CardOfPlace({
  card,
  leadingConcern = card.concerns[0],
  kilometers,
  saved,
  setSaved,
  onOpen,
  style,
}) {
  const {t} = useTranslation();
  const ribbonKey = ribbonKeyOf(card);
  const price = formatPrice(card.fromPriceKrw);
  const where = dotted([
    kilometers !== null && distanceText(t, kilometers),
    card.area,
  ]);
  const concerns = dotted(
    [...new Set([leadingConcern, ...card.concerns])]
      .slice(0, TOP_CONCERNS)
      .map(concern => concern && t(`catalog.concerns.${concern}`)),
  );
  return (
    <View style={style}>
      <Tappable onPress={() => onOpen(card.id)} style={styles.card}>
        <Photo url={card.photos[0]} style={styles.photo} />
        <Text variant="eyebrow">
          {t(`catalog.categories.${card.category}`)}
        </Text>
        <Text weight="bold" color="heading" numberOfLines={2}>
          {card.name}
        </Text>
        {where ? (
          <Text variant="caption" numberOfLines={2}>
            {where}
          </Text>
        ) : null}
        {concerns ? (
          <Text variant="caption" color="brand">
            {concerns}
          </Text>
        ) : null}
        {price && (
          <Text variant="price" style={styles.price}>
            {card.fromPriceKrw > 0 && (
              <Text variant="caption">{`${t('discover.card.from')} `}</Text>
            )}
            {price}
          </Text>
        )}
        {/* These come last, so that a screen reader starts with the name. */}
        <View style={styles.overPhoto}>
          {card.ratingCount > 0 && <RatingCapsule card={card} />}
          {ribbonKey && <Ribbon label={t(ribbonKey)} />}
        </View>
      </Tappable>
      <SaveButton
        overPhoto
        card={card}
        saved={saved}
        setSaved={setSaved}
        style={styles.heart}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 2},
  // The hairline gives a white photo its edge.
  photo: {
    borderWidth: 1,
    borderColor: palette.divider,
    aspectRatio: 1,
    marginBottom: space.sm - 2,
  },
  overPhoto: {position: 'absolute', top: 0, width: '100%', aspectRatio: 1},
  price: {marginTop: 'auto', paddingTop: 2},
  heart: {position: 'absolute', top: 0, right: space.xs},
});
