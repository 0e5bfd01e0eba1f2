import {AboutTab} from './AboutTab.jsx';
import {HoursTab} from './HoursTab.jsx';
import {LocationTab} from './LocationTab.jsx';
import {PhotosTab} from './PhotosTab.jsx';
import {PoliciesTab} from './PoliciesTab.jsx';
import {ProgramsTab, StaffTab} from './RecordTabs.jsx';

/** The tabs of a place's form, each with the fields that it shows. */
export const tabs = {
  about: {
    Body: AboutTab,
    fields: [
      'name',
      'nameKo',
      'category',
      'area',
      'concept',
      'vibe',
      'signatureCare',
      'highlights',
      'ref',
    ],
  },
  photos: {Body: PhotosTab, fields: ['photos']},
  hours: {Body: HoursTab, fields: ['hours', 'closedWeeks', 'closedDates']},
  programs: {Body: ProgramsTab, fields: []},
  staff: {Body: StaffTab, fields: []},
  location: {
    Body: LocationTab,
    fields: [
      'address',
      'addressKo',
      'coordinates',
      'nearestStation',
      'directions',
      'phone',
    ],
  },
  policies: {Body: PoliciesTab, fields: ['refundPolicy']},
};

export const firstTabWithProblem = form =>
  Object.keys(tabs).find(tab =>
    tabs[tab].fields.some(field => form.getFieldState(field).invalid),
  );
