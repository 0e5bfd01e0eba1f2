import {sql} from '../database/sql.js';
import {enqueueOnce} from '../jobs/queue.js';
import {concernedUserIds, isInAudience} from './records.js';

export const MAIL_NOTICE = 'mail_booking_notice';
export const pushTaskOf = platform => `push_booking_notice_${platform}`;

// Somebody who waits for a sign-in code goes first.
const MAIL_PRIORITY = 1;

/** A column for `tell`: the people concerned with booking `b`, and how to reach them. */
export const recipientsColumn = sql`(
  select coalesce(json_agg(json_build_object(
    'userId', u.id,
    'audiences', json_build_object('traveler', ${isInAudience.traveler}, 'desk', ${isInAudience.desk}),
    'hasEmail', u.email is not null,
    'devices', array(
      select json_build_object('sessionId', s.id, 'platform', d.platform)
      from sessions s join push_devices d on d.session_id = s.id where s.user_id = u.id)
  )), '[]')
  from users u where u.id = any(array(${concernedUserIds}))
) as recipients`;

function jobsFor({pushServices}, {userId, hasEmail, devices}, notice) {
  const {mailOnly, ...payload} = {...notice, userId};
  const mail = {task: MAIL_NOTICE, payload, priority: MAIL_PRIORITY};
  const pushes = devices
    .filter(({platform}) => !mailOnly && platform in pushServices)
    .map(({platform, sessionId}) => ({
      task: pushTaskOf(platform),
      payload: {...payload, sessionId},
    }));
  return hasEmail ? [mail, ...pushes] : pushes;
}

/**
 * Turns notices, each `{bookingId, audience, topic}`, into one job per recipient
 * and channel. `claim` sees to it that this happens once.
 */
export const tell = (app, {claim, notices, recipients}) =>
  enqueueOnce(
    app.db,
    claim,
    notices.flatMap(notice =>
      recipients
        .filter(({audiences}) => audiences[notice.audience])
        .flatMap(recipient => jobsFor(app, recipient, notice)),
    ),
  );
