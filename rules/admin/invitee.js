import {Refusal} from '../refusals.js';
import {adminRefusals} from './refusals.js';

/** Refuses to make staff of an account that cannot be, or not without `confirm`. */
export function checkInvitee(user, {placeId, confirm}) {
  const refusal = {
    curator: adminRefusals.isCurator,
    staff: user.placeId !== placeId && adminRefusals.worksElsewhere,
    traveler: !confirm && adminRefusals.isTraveler,
  }[user.role];
  if (refusal) {
    throw new Refusal(refusal);
  }
}
