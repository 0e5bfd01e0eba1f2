import {Loaded} from '../../../components/states/Loaded.jsx';
import {useAdminPlaceQuery} from '../../../store/admin.js';

/** A place as the `place` of a program or a staff member. */
export const placeLabelOf = ({id, name, photos}) => ({
  id,
  name,
  photo: photos[0] ?? null,
});

/** Gives `children` the place that a new record starts with, or null without a `placeId`. */
export function StartingPlace({placeId, children}) {
  const query = useAdminPlaceQuery(placeId, {skip: !placeId});
  return placeId ? (
    <Loaded query={query}>{place => children(placeLabelOf(place))}</Loaded>
  ) : (
    children(null)
  );
}
