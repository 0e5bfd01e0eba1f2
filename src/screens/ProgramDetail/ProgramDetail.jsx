import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useSteadyHandler} from '../../components/hooks/useSteadyHandler.js';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useRoutedPlaceQuery} from '../../store/places.js';
import {ProgramPage} from './ProgramPage.jsx';
import {RequestBar} from './RequestBar.jsx';

function NoLongerOffered({onOpenPlace}) {
  const {t} = useTranslation();
  return (
    <EmptyState icon="spa-outline" title={bookingRefusals.notOffered.message}>
      <Button label={t('discover.program.viewPlace')} onPress={onOpenPlace} />
    </EmptyState>
  );
}

export default function ProgramDetail({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {programId, ...placeParams} = params;
  const query = useRoutedPlaceQuery(placeParams);
  const program = query.currentData?.programs.find(({id}) => id === programId);
  const openPlace = useSteadyHandler(() =>
    navigation.navigate('PlaceDetail', placeParams, {pop: true}),
  );
  return (
    <Screen title={t('discover.program.title')}>
      <Loaded query={query}>
        {place =>
          program ? (
            <>
              <ProgramPage
                place={place}
                program={program}
                onOpenPlace={openPlace}
              />
              <RequestBar place={place} program={program} />
            </>
          ) : (
            <NoLongerOffered onOpenPlace={openPlace} />
          )
        }
      </Loaded>
    </Screen>
  );
}
