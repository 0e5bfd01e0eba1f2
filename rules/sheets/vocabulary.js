import {FACTS} from '../places/vocabulary.js';

export const SHEET_KINDS = ['places', 'programs'];

export const SHEET_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const ROW_ACTIONS = ['create', 'update', 'unchanged', 'refused'];

export const NAME_COLUMNS = {places: 'name', programs: 'title'};

export const EXPORTED_COLUMNS = {
  places: [
    'ref',
    'name',
    'nameKo',
    'category',
    'area',
    'address',
    'addressKo',
    'lat',
    'lng',
    'phone',
    'hours',
    'closed',
    'closedDates',
    'slotMinutes',
    'concept',
    'vibe',
    'signatureCare',
    'highlights',
    'nearestStation',
    'directions',
    'refundPolicy',
    ...Object.keys(FACTS),
    'requestsPaused',
    'published',
    'ongiId',
  ],
  programs: [
    'placeRef',
    'placeName',
    'ref',
    'title',
    'titleKo',
    'durationMin',
    'priceKrw',
    'concerns',
    'description',
    'includes',
    'active',
    'placeId',
    'ongiId',
  ],
};

/** All that a sheet's column can be read as. */
export const COLUMNS = {
  places: [
    ...EXPORTED_COLUMNS.places,
    'coordinates',
    'closedWeeks',
    'closedHolidays',
  ],
  programs: EXPORTED_COLUMNS.programs,
};

/** `content` is "export" or "template". */
export const sheetFileName = ({content, kind, format}) =>
  `ongi-${kind}-${content}.${format}`;
