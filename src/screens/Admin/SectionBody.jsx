import {PlaceEditor} from '../AdminPlace/PlaceEditor.jsx';
import {ProgramEditor} from '../AdminProgram/ProgramEditor.jsx';
import {StaffEditor} from '../AdminStaff/StaffEditor.jsx';
import {BookingPanel} from '../DeskBooking/BookingPanel.jsx';
import {ReviewQueue} from '../ReviewQueue/ReviewQueue.jsx';
import {FeedbackSection} from './FeedbackSection.jsx';
import {bookingList, placeList, programList, staffList} from './lists/lists.js';
import {ListSection} from './ListSection.jsx';
import {Overview} from './overview/Overview.jsx';

const editable = (list, Editor, screen) => ({
  list,
  Editor,
  routeTo: id => [screen, {id}],
  canAdd: true,
});

const listSections = {
  places: editable(placeList, PlaceEditor, 'AdminPlace'),
  programs: editable(programList, ProgramEditor, 'AdminProgram'),
  staff: editable(staffList, StaffEditor, 'AdminStaff'),
  bookings: {
    list: bookingList,
    Editor: ({id}) => <BookingPanel bookingId={id} />,
    routeTo: bookingId => ['DeskBooking', {bookingId}],
  },
};

export function SectionBody({section, view, onOpen}) {
  switch (section) {
    case 'overview':
      return <Overview onOpen={onOpen} />;
    case 'reviews':
      return <ReviewQueue />;
    case 'feedback':
      return <FeedbackSection />;
    default:
      return <ListSection firstView={view} {...listSections[section]} />;
  }
}
