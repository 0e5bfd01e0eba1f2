import {EditorScreen} from '../Admin/editing/EditorScreen.jsx';
import {StaffEditor} from './StaffEditor.jsx';

export default function AdminStaff() {
  return <EditorScreen section="staff" Editor={StaffEditor} />;
}
