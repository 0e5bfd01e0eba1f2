import {useTranslation} from 'react-i18next';
import {Band} from '../../components/layout/Band.jsx';
import {Divider} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {usePlaceQuery} from '../../store/places.js';
import {usePlaceReviewsQuery} from '../../store/reviews.js';
import {RatingSummary} from './RatingSummary.jsx';
import {ReviewCard} from './ReviewCard.jsx';

const renderReview = ({item}) => <ReviewCard review={item} />;

export default function PlaceReviews({
  route: {
    params: {placeId},
  },
}) {
  const {t} = useTranslation();
  const {currentData: place} = usePlaceQuery(placeId);
  const query = usePlaceReviewsQuery(placeId);
  const isRated = place?.ratingCount > 0;
  return (
    <Screen title={t('reviews.title')}>
      <PagedList
        query={query}
        renderItem={renderReview}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          isRated ? (
            <Band>
              <Section title={place.name} hint={t('reviews.onlyGuests')}>
                <RatingSummary place={place} />
              </Section>
            </Band>
          ) : null
        }
        empty={
          <EmptyState
            icon="star-outline"
            title={t(isRated ? 'reviews.noneToShow' : 'reviews.none')}
            message={t(isRated ? 'reviews.allBlocked' : 'reviews.noneHelp')}
          />
        }
      />
    </Screen>
  );
}
