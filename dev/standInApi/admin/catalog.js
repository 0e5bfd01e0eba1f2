import {losesTime, withdrawsOffer} from '@ongi/rules/admin/affected';
import {adminProblems, adminRefusals} from '@ongi/rules/admin/refusals';
import {isLive} from '@ongi/rules/bookings/states';
import {timesAhead} from '@ongi/rules/desk/closings';
import {parseInput} from '@ongi/rules/fields';
import {coordinatesProblem} from '@ongi/rules/places/coordinates';
import {placeSchema, programSchema} from '@ongi/rules/places/schemas';
import {invalidFields, Refusal} from '@ongi/rules/refusals';
import {forDesk, soonestFirst} from '../bookingViews.js';
import {
  call,
  findIn,
  fits,
  mentions,
  pageOf,
  pick,
  sortedBy,
  withId,
} from '../calls.js';
import {placeDetail} from '../places.js';
import {
  addPlace,
  addProgram,
  edit,
  placeLabel,
  staffOf,
  wholePlace,
} from '../records.js';

export const alphabetical = (records, name) =>
  sortedBy(records, record => record[name].toLowerCase());

export const placeMatches = (search, {name, nameKo, area, ref}) =>
  mentions(search, name, nameKo, area, ref);

export function checkPlaceExists(data, placeId) {
  if (!withId(data.places, placeId)) {
    throw invalidFields({placeId: adminProblems.unknownPlace});
  }
}

function showPlace(data, stored) {
  const place = wholePlace(data, stored);
  return {
    ...place,
    activeProgramCount: place.programs.filter(({active}) => active).length,
    staffCount: staffOf(data, place.id).length,
  };
}

const placeRow = place => ({
  ...pick(place, 'id', 'name', 'nameKo', 'category', 'area', 'hours'),
  ...pick(place, 'published', 'requestsPaused'),
  ...pick(place, 'activeProgramCount', 'staffCount'),
  photos: place.photos.slice(0, 1),
});

const showProgram = (data, program) => ({
  ...program,
  place: placeLabel(withId(data.places, program.placeId)),
});

function checkRefIsFree(records, {id, ref, placeId}) {
  const clashes = other =>
    other.id !== id && other.ref === ref && other.placeId === placeId;
  if (ref && records.some(clashes)) {
    throw invalidFields({ref: adminProblems.refTaken});
  }
}

const editable = ({table, schema, insert, check, show}) => ({
  get: call('curator', ({data}, id) => show(data, findIn(data[table], id))),
  save: call('curator', ({data}, {id, version, retryKey, ...fields}) => {
    const changes = parseInput(id ? schema.partial() : schema, fields);
    const key = `${table} ${fields.placeId} ${retryKey}`;
    const knownId = id ?? (retryKey && data.retries[key]);
    const before = knownId && findIn(data[table], knownId);
    if (before && (version ?? before.version) !== before.version) {
      throw new Refusal(adminRefusals.staleEdit, {current: show(data, before)});
    }
    const after = {...before, ...changes};
    check(data, after, before);
    checkRefIsFree(data[table], after);
    if (before) {
      return show(data, edit(before, changes));
    }
    const added = insert(data, changes);
    data.retries[key] = added.id;
    return show(data, added);
  }),
});

export const catalog = {
  places: {
    list: call('curator', ({data}, {search, published, ...page} = {}) =>
      pageOf(
        alphabetical(data.places, 'name').filter(
          place => fits(place, {published}) && placeMatches(search, place),
        ),
        page,
        place => placeRow(showPlace(data, place)),
      ),
    ),
    ...editable({
      table: 'places',
      schema: placeSchema,
      insert: addPlace,
      show: showPlace,
      check(data, place) {
        const problem = coordinatesProblem(place);
        if (problem) {
          throw invalidFields({lat: problem, lng: problem});
        }
      },
    }),
  },

  programs: {
    list: call('curator', ({data}, {search, active, ...page} = {}) =>
      pageOf(
        alphabetical(data.programs, 'title').filter(
          program =>
            fits(program, {active}) &&
            (mentions(search, program.title, program.titleKo) ||
              placeMatches(search, withId(data.places, program.placeId))),
        ),
        page,
        program => showProgram(data, program),
      ),
    ),
    ...editable({
      table: 'programs',
      schema: programSchema,
      insert: addProgram,
      show: showProgram,
      check(data, {placeId}, before) {
        if (before && placeId !== before.placeId) {
          throw invalidFields({placeId: adminProblems.programStays});
        }
        checkPlaceExists(data, placeId);
      },
    }),
  },

  previewPlace: call('curator', ({data}, {id, ...fields}) =>
    placeDetail(data, {
      ...findIn(data.places, id),
      ...parseInput(placeSchema.partial(), fields),
    }),
  ),

  findAffectedBookings: call('curator', ({data, now}, wanted) => {
    const {resource, id, changes} = wanted;
    const before = findIn(data[resource], id);
    const placeEdit = {before, after: {...before, ...changes}, now};
    const isAffected = booking =>
      [booking.placeId, booking.programId].includes(id) &&
      isLive(booking) &&
      timesAhead(booking, now).length > 0 &&
      (withdrawsOffer(changes) ||
        (resource === 'places' && losesTime(booking, placeEdit)));
    const items = soonestFirst(data.bookings.filter(isAffected)).map(booking =>
      forDesk(data, booking),
    );
    return {total: items.length, items};
  }),
};
