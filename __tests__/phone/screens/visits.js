const PLACE = 'Plum Courtyard Hanok Spa';
const PROGRAM = 'Mugwort Ondol Ritual';

const visitAs =
  as =>
  (path, ...shows) => ({as, path, shows});
const [anyone, traveler, desk, curator] = [
  null,
  'traveler',
  'desk',
  'curator',
].map(visitAs);

/** For each screen: who opens which path, and what it then shows. */
export const SCREEN_VISITS = {
  Discover: anyone('discover', 'What do you need today?', PLACE),
  PlaceDetail: anyone(
    'places/:place',
    PLACE,
    PROGRAM,
    'Before you book',
    'Ratings & reviews',
  ),
  ProgramDetail: anyone(
    'places/:place/programs/:program',
    PROGRAM,
    'What is included',
  ),
  SavedPlaces: traveler('saved', 'No saved places yet'),
  MyBookings: traveler('bookings', 'Your next visit', PROGRAM),
  BookingDetail: traveler(
    'bookings/:request',
    'Waiting for an answer',
    /sister’s birthday/,
  ),
  VisitPass: traveler('bookings/:confirmed/pass', 'Maya Chen', /Tideline/),
  RequestForm: traveler(
    'places/:place/programs/:program/request',
    PROGRAM,
    'March 2027',
  ),
  ReviewEditor: traveler(
    'bookings/:completed/review',
    'How was your visit?',
    PLACE,
  ),
  MyReviews: traveler('me/reviews', /We limped in/),
  PlaceReviews: anyone('places/:place/reviews', 'out of 5', /Mugwort Ondol/),
  BlockedAuthors: traveler('me/blocked', 'Nobody is blocked'),
  Welcome: anyone('sign-in', 'Rest well in Korea', 'Login with Kakao'),
  SignUp: anyone('sign-up', 'Start with your e-mail'),
  ResetPassword: anyone('reset-password', 'Set a new password'),
  MyPage: traveler('me', 'Maya Chen', 'My activity'),
  EditProfile: traveler('me/profile', 'Display name', /United States/),
  SignInMethods: traveler('me/sign-in-methods', 'traveler@ongi.test', 'Naver'),
  ChangeEmail: traveler('me/email', 'What is your new address?'),
  ChangePassword: traveler('me/password', 'Choose a new password'),
  SendFeedback: traveler('me/feedback', 'I have an idea'),
  DeleteAccount: traveler('delete-account', /Your 2 open bookings/),
  Terms: anyone('terms', 'What Ongi is'),
  Privacy: anyone('privacy', 'What we keep, and why'),
  Support: anyone('support', 'Common questions', 'hello@ongi.test'),
  Inbox: desk('inbox', /Lukas Brandt/, /Maya Chen/),
  DeskBooking: desk('inbox/:request', 'Requested times', /sister’s birthday/),
  Today: desk('today', /Mateo Álvarez/),
  Availability: desk('availability', 'Taking requests', 'March 2027'),
  Admin: curator('admin', 'Needs attention', PLACE),
  AdminPlace: curator('admin/places/:place', PLACE, 'Unpublish'),
  AdminProgram: curator('admin/programs/:program', PROGRAM, 'Deactivate'),
  AdminStaff: curator('admin/staff/:staff', 'Jisoo Park', PLACE),
  SheetImport: curator('admin/import', 'Add many places at once', 'Template'),
  NotFound: anyone('no/such/screen', "We couldn't find that"),
};

const step = (visit, shows, ...presses) => ({
  ...visit,
  shows: [shows],
  presses,
});
const tab = name => [name, 'tab'];
const on = SCREEN_VISITS;

/** What opens on a screen, after pressing buttons or `[name, role]`. */
export const INNER_VISITS = {
  'the filter sheet': step(on.Discover, 'Price per person', /Filter/),
  'the photo viewer': step(on.PlaceDetail, /^1 \/ /, 'View photos full screen'),
  'the report sheet': step(
    {...on.PlaceReviews, as: 'traveler'},
    'Spam or advertising',
    /^Report or block/,
  ),
  "a traveler's cancel sheet": step(
    traveler('bookings/:confirmed'),
    'Why are you canceling?',
    /Cancel booking/,
  ),
  "the driver's sheet": step(on.VisitPass, /기사님/, /Show the driver/),
  'the preferences': step(
    on.RequestForm,
    /The desk reads these/,
    /Preferences/,
  ),
  'the country list': step(on.EditProfile, /Albania/, /Country/),
  'the sign-out sheet': step(on.MyPage, 'Stay signed in', /Sign out/),
  'the decline sheet': step(
    on.DeskBooking,
    'March 2027',
    'Decline',
    /Suggest other times/,
  ),
  'the closing sheet': step(on.Availability, 'Fri 12 Mar is open', [
    'Fri 12 Mar',
    'checkbox',
  ]),
  'the Inbox in Korean': step({...on.Inbox, as: 'desk.ko'}, /3월 11일/),
  "Admin's places": step(on.Admin, /Bamboo Wind/, tab(/Places/)),
  "Admin's programs": step(on.Admin, /₩/, tab(/Programs/)),
  "Admin's staff": step(on.Admin, 'Bora Kang', tab(/Staff/)),
  "Admin's bookings": step(on.Admin, /Maya Chen/, tab(/Bookings/)),
  "Admin's reviews": step(on.Admin, 'Dismiss reports', tab(/Reviews/)),
  "Admin's feedback": step(on.Admin, 'Nothing to handle', tab(/Feedback/)),
  "a place's photos": step(on.AdminPlace, 'Cover', tab('Photos')),
  "a place's hours": step(on.AdminPlace, 'Mon', tab('Hours')),
  "a place's preview": step(on.AdminPlace, 'Before you book', /Preview/),
  'the affected bookings': step(
    on.AdminPlace,
    /bookings are affected/,
    'Unpublish',
  ),
};
