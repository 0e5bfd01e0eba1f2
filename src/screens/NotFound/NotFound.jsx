import {DeadEnd} from '../../components/screen/DeadEnd.jsx';

export default function NotFound() {
  return (
    <DeadEnd
      icon="compass-off-outline"
      titleKey="common.notFound"
      messageKey="common.notFoundHelp"
    />
  );
}
