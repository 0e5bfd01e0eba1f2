import {cardOf} from '@ongi/rules/places/cards';
import {koreaDate} from '@ongi/rules/time';
import {memo} from 'react';
import {Stack} from '../../components/layout/Layout.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {Bone, Skeleton} from '../../components/skeleton/Skeleton.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useServerNow} from '../../store/clock.js';
import {useRoutedPlaceQuery} from '../../store/places.js';
import {SaveButton} from '../SavedPlaces/SaveButton.jsx';
import {useSaving} from '../SavedPlaces/useSaving.js';
import {useCoverShape} from './Gallery.jsx';
import {PlacePage} from './PlacePage.jsx';
import {ShareButton} from './ShareButton.jsx';

function PlaceSkeleton() {
  return (
    <Skeleton>
      <Bone {...useCoverShape()} />
      <Stack padded>
        <Bone width="20%" />
        <Bone width="70%" height={24} />
        <Bone width="40%" />
        <Bone width="55%" />
      </Stack>
    </Skeleton>
  );
}

function Heart({place}) {
  const {savedIds, setSaved} = useSaving();
  const today = koreaDate(useServerNow());
  return (
    <SaveButton
      card={cardOf(place, place.programs, today)}
      saved={savedIds.has(place.id)}
      setSaved={setSaved}
    />
  );
}

// The screens above this one fetch the place again, which must not render it all anew.
const Place = memo(function LinkedPlace({place, navigation, params}) {
  const openReviews = () =>
    navigation.navigate('PlaceReviews', {placeId: params.placeId});
  return (
    <PlacePage
      place={place}
      titleAction={place.published && <Heart place={place} />}
      onOpenReviews={place.published ? openReviews : undefined}
      onOpenProgram={programId =>
        navigation.navigate('ProgramDetail', {...params, programId})
      }
    />
  );
});

export default function PlaceDetail({navigation, route: {params}}) {
  const query = useRoutedPlaceQuery(params);
  const known = query.error?.status === 404 ? null : query.currentData;
  return (
    <Screen
      title={known?.name}
      action={known?.published && <ShareButton place={known} />}>
      <Loaded query={query} skeleton={<PlaceSkeleton />}>
        {place => (
          <Place place={place} navigation={navigation} params={params} />
        )}
      </Loaded>
    </Screen>
  );
}
