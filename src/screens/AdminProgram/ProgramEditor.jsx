import {programForm} from '@ongi/rules/admin/forms';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAdminProgramQuery} from '../../store/admin.js';
import {NEW} from '../Admin/editing/EditorScreen.jsx';
import {StartingPlace} from '../Admin/editing/StartingPlace.jsx';
import {ProgramForm} from './ProgramForm.jsx';

export function ProgramEditor({id, placeId, onCreated}) {
  const query = useAdminProgramQuery(id, {skip: id === NEW});
  const formFor = program => (
    <ProgramForm key={id} program={program} onCreated={onCreated} />
  );
  return id === NEW ? (
    <StartingPlace placeId={placeId}>
      {place => formFor({...programForm.blank, place})}
    </StartingPlace>
  ) : (
    <Loaded query={query}>{formFor}</Loaded>
  );
}
