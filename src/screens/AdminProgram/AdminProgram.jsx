import {EditorScreen} from '../Admin/editing/EditorScreen.jsx';
import {ProgramEditor} from './ProgramEditor.jsx';

export default function AdminProgram() {
  return <EditorScreen section="programs" Editor={ProgramEditor} />;
}
