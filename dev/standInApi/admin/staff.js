import {checkInvitee} from '@ongi/rules/admin/invitee';
import {invitationSchema, staffSchema} from '@ongi/rules/admin/staffSchemas';
import {parseInput} from '@ongi/rules/fields';
import {call, findIn, fits, mentions, pageOf, pick, withId} from '../calls.js';
import {addUser, placeLabel} from '../records.js';
import {alphabetical, checkPlaceExists, placeMatches} from './catalog.js';

const allStaff = data => data.users.filter(({role}) => role === 'staff');

const showStaff = (data, user) => ({
  ...pick(user, 'id', 'role', 'displayName', 'email', 'preferredLanguage'),
  ...pick(user, 'placeId', 'createdAt'),
  place: placeLabel(withId(data.places, user.placeId)),
  invited: !user.password,
});

function invite({data, now}, fields) {
  const invitation = parseInput(invitationSchema, fields);
  const {email, displayName, confirm, ...post} = invitation;
  checkPlaceExists(data, post.placeId);
  const known = data.users.find(user => user.email === email);
  if (known) {
    checkInvitee(known, invitation);
  }
  const user = known ?? addUser(data, {email, displayName, createdAt: now});
  return Object.assign(user, post, {role: 'staff'});
}

function change({data}, id, fields) {
  const changes = parseInput(staffSchema.partial(), fields);
  const user = findIn(allStaff(data), id);
  checkPlaceExists(data, changes.placeId ?? user.placeId);
  return Object.assign(user, changes);
}

export const staffing = {
  staff: {
    list: call('curator', ({data}, {search, placeId, ...page} = {}) =>
      pageOf(
        alphabetical(allStaff(data), 'displayName').filter(
          user =>
            fits(user, {placeId}) &&
            (mentions(search, user.displayName, user.email) ||
              placeMatches(search, withId(data.places, user.placeId))),
        ),
        page,
        user => showStaff(data, user),
      ),
    ),
    get: call('curator', ({data}, id) =>
      showStaff(data, findIn(allStaff(data), id)),
    ),
    save: call('curator', (context, {id, ...fields}) =>
      showStaff(
        context.data,
        id ? change(context, id, fields) : invite(context, fields),
      ),
    ),
  },

  removeStaff: call('curator', ({data}, id) => {
    const user = findIn(allStaff(data), id);
    Object.assign(user, {role: 'traveler', placeId: null});
    return {};
  }),
};
