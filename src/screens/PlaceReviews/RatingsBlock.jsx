import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Divider, Inline} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useIsBlocked} from '../../store/reviews.js';
import {space} from '../../theme.js';
import {RatingSummary} from './RatingSummary.jsx';
import {ReviewCard} from './ReviewCard.jsx';

const NEWEST_SHOWN = 3;

function NoRatings() {
  const {t} = useTranslation();
  return (
    <Section title={t('reviews.title')}>
      <Inline>
        <Tag tone="good" icon="star-outline" label={t('reviews.new')} />
        <Text weight="medium" color="heading">
          {t('reviews.none')}
        </Text>
      </Inline>
      <Text color="secondary">{t('reviews.noneHelp')}</Text>
    </Section>
  );
}

/** The reviews section of a place's page, with its own title and gutters. */
export function RatingsBlock({place}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked();
  const {id: placeId, published, ratingCount, reviews = []} = place;
  if (!ratingCount) {
    return <NoRatings />;
  }
  const newest = reviews
    .filter(({author}) => !isBlocked(author.id))
    .slice(0, NEWEST_SHOWN);
  return (
    <View>
      <Section title={t('reviews.title')} hint={t('reviews.onlyGuests')}>
        <RatingSummary place={place} />
      </Section>
      {newest.map(review => (
        <Fragment key={review.id}>
          <Divider />
          <ReviewCard review={review} />
        </Fragment>
      ))}
      {published && placeId && (
        <Button
          kind="outline"
          label={t('reviews.viewAll')}
          onPress={() => navigation.navigate('PlaceReviews', {placeId})}
          style={styles.viewAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewAll: {marginHorizontal: space.gutter, marginBottom: space.gutter},
});
