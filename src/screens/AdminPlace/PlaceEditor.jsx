import {placeForm} from '@ongi/rules/admin/forms';
import {useState} from 'react';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAdminPlaceQuery} from '../../store/admin.js';
import {NEW} from '../Admin/editing/EditorScreen.jsx';
import {PlaceForm} from './PlaceForm.jsx';

export function PlaceEditor({id, onCreated}) {
  const query = useAdminPlaceQuery(id, {skip: id === NEW});
  // Held here, so that the first save leaves the editor on the same tab.
  const [tab, setTab] = useState('about');
  const formFor = place => (
    <PlaceForm
      key={id}
      place={place}
      tab={tab}
      onTab={setTab}
      onCreated={onCreated}
    />
  );
  return id === NEW ? (
    formFor(placeForm.blank)
  ) : (
    <Loaded query={query}>{formFor}</Loaded>
  );
}
