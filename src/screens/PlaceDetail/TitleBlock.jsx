import {hasHours} from '@ongi/rules/places/hours';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {OpenNow} from './OpenNow.jsx';

function Rating({place: {ratingAvg, ratingCount}, onPress}) {
  const {t} = useTranslation();
  return ratingCount > 0 ? (
    <Tappable disabled={!onPress} onPress={onPress} style={styles.rating}>
      <Inline>
        <Tag tone="good" icon="star" label={ratingAvg.toFixed(1)} />
        <Text color="heading" style={onPress && styles.link}>
          {t('discover.place.reviews', {count: ratingCount})}
        </Text>
      </Inline>
    </Tappable>
  ) : (
    <Tag tone="good" icon="creation" label={t('discover.card.new')} />
  );
}

export function TitleBlock({place, action, onOpenReviews}) {
  const {t} = useTranslation();
  return (
    <Stack gap="sm" padded>
      <Inline top style={styles.heading}>
        <Stack gap="xs" grow>
          {place.category ? (
            <Text variant="eyebrow">
              {t(`catalog.categories.${place.category}`)}
            </Text>
          ) : null}
          <Text variant="title" heading={2}>
            {place.name}
          </Text>
          {place.nameKo ? (
            <Text lang="ko" color="caption">
              {place.nameKo}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Inline>
      <Rating place={place} onPress={onOpenReviews} />
      {place.area ? <Fact icon="map-marker-outline">{place.area}</Fact> : null}
      {hasHours(place) && <OpenNow place={place} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {marginRight: -space.md},
  rating: {
    justifyContent: 'center',
    alignSelf: 'flex-start',
    marginVertical: -space.sm,
  },
  link: {textDecorationLine: 'underline'},
});
