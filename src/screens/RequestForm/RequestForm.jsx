import {refusals} from '@ongi/rules/refusals';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useBookingQuery} from '../../store/bookings.js';
import {usePlaceQuery} from '../../store/places.js';
import {RequestFields} from './RequestFields.jsx';

/** A place that is gone reads as unpublished, so that the form can say so. */
function useOfferingPlaceQuery(id) {
  const query = usePlaceQuery(id);
  if (query.error?.code !== refusals.notFound.code) {
    return query;
  }
  const gone = {id, programs: [], ...query.currentData, published: false};
  return {...query, currentData: gone, error: undefined};
}

function ChangeOfTime({replacesId, ...props}) {
  const query = useBookingQuery(replacesId);
  return query.currentData ? (
    <RequestFields {...props} original={query.currentData} />
  ) : (
    <Loaded query={query} />
  );
}

export default function RequestForm({route}) {
  const {t} = useTranslation();
  const {placeId, programId, replacesId} = route.params;
  const query = useOfferingPlaceQuery(placeId);
  const Fields = replacesId ? ChangeOfTime : RequestFields;
  return (
    <Screen title={t(`bookings.form.${replacesId ? 'changeTitle' : 'title'}`)}>
      <Loaded query={query}>
        {place => (
          <Fields
            key={`${programId} ${replacesId}`}
            place={place}
            programId={programId}
            replacesId={replacesId}
            onOutdated={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
