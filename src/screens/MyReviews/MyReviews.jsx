import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {Screen} from '../../components/screen/Screen.jsx';
import {RowsSkeleton} from '../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {useMyReviewsInfiniteQuery} from '../../store/reviews.js';
import {ReviewBody} from '../PlaceReviews/ReviewBody.jsx';
import {VisitedPlace} from '../ReviewEditor/VisitedPlace.jsx';

function OwnReview({review}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bookingId, place, hidden} = review;
  return (
    <Stack padded role="article">
      <Tappable
        aria-label={t('reviews.mine.editAt', {place: place.name})}
        onPress={() => navigation.navigate('ReviewEditor', {bookingId})}>
        <VisitedPlace place={place}>
          <Icon name="pencil-outline" size={22} color="brand" />
        </VisitedPlace>
      </Tappable>
      {hidden && (
        <Notice
          icon="eye-off-outline"
          message={t('reviews.mine.hiddenNotice')}
        />
      )}
      <ReviewBody review={review} />
    </Stack>
  );
}

const renderReview = ({item}) => <OwnReview review={item} />;

export default function MyReviews() {
  const {t} = useTranslation();
  const goToTab = useGoToTab();
  const query = useMyReviewsInfiniteQuery();
  return (
    <Screen title={t('reviews.mine.title')}>
      <PagedList
        query={query}
        skeleton={<RowsSkeleton withPhoto />}
        renderItem={renderReview}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('reviews.none')}
            message={t('reviews.mine.emptyHelp')}>
            <Button
              label={t('reviews.mine.toBookings')}
              onPress={() => goToTab('MyBookings')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
