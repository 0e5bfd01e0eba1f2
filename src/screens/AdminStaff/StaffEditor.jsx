import {Loaded} from '../../components/states/Loaded.jsx';
import {useStaffMemberQuery} from '../../store/admin.js';
import {NEW} from '../Admin/editing/EditorScreen.jsx';
import {StartingPlace} from '../Admin/editing/StartingPlace.jsx';
import {InvitationForm} from './InvitationForm.jsx';
import {StaffForm} from './StaffForm.jsx';

export function StaffEditor({id, placeId, onCreated, onRemoved}) {
  const query = useStaffMemberQuery(id, {skip: id === NEW});
  return id === NEW ? (
    <StartingPlace placeId={placeId}>
      {place => <InvitationForm place={place} onInvited={onCreated} />}
    </StartingPlace>
  ) : (
    <Loaded query={query}>
      {member => <StaffForm key={id} member={member} onRemoved={onRemoved} />}
    </Loaded>
  );
}
