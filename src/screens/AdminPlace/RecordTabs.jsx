import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {RowsSkeleton} from '../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAdminStaffInfiniteQuery} from '../../store/admin.js';
import {NEW} from '../Admin/editing/EditorScreen.jsx';
import {placeLabelOf} from '../Admin/editing/StartingPlace.jsx';
import {FullWidth} from '../Admin/lists/FullWidth.jsx';
import {programList, staffList} from '../Admin/lists/lists.js';
import {sectionIcons} from '../Admin/sectionIcons.js';

const MAX_STAFF_SHOWN = 200;

/** A place's own records. They open over the form, which so keeps its input. */
function Records({place, items, list: {section, ItemRow}, screen}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const add = place.id && (
    <Button
      kind="outline"
      icon="plus"
      label={t(`admin.${section}.add`)}
      onPress={() => navigation.push(screen, {id: NEW, placeId: place.id})}
    />
  );
  if (items.length === 0) {
    return (
      <EmptyState
        icon={sectionIcons[section]}
        title={t(`admin.${section}.empty.all.title`)}
        message={t(
          add ? `admin.${section}.empty.all.message` : 'admin.places.saveFirst',
        )}>
        {add}
      </EmptyState>
    );
  }
  return (
    <>
      {add}
      <FullWidth>
        {items.map(item => (
          <ItemRow
            key={item.id}
            item={{...item, place: placeLabelOf(place)}}
            onPress={() => navigation.push(screen, {id: item.id})}
          />
        ))}
      </FullWidth>
    </>
  );
}

export function ProgramsTab({place}) {
  return (
    <Records
      place={place}
      items={place.programs ?? []}
      list={programList}
      screen="AdminProgram"
    />
  );
}

export function StaffTab({place}) {
  const query = useAdminStaffInfiniteQuery(
    {placeId: place.id, limit: MAX_STAFF_SHOWN},
    {skip: !place.id},
  );
  const recordsOf = items => (
    <Records place={place} items={items} list={staffList} screen="AdminStaff" />
  );
  return place.id ? (
    <Loaded query={query} skeleton={<RowsSkeleton withPhoto />}>
      {({pages: [{items}]}) => recordsOf(items)}
    </Loaded>
  ) : (
    recordsOf([])
  );
}
