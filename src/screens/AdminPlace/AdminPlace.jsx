import {EditorScreen} from '../Admin/editing/EditorScreen.jsx';
import {PlaceEditor} from './PlaceEditor.jsx';

export default function AdminPlace() {
  return <EditorScreen section="places" Editor={PlaceEditor} />;
}
