import {sql} from '../database/sql.js';
import {recipientsColumn, tell} from './fanOut.js';

const toTraveler = (topic, extras) => ({
  audience: 'traveler',
  topic,
  ...extras,
});
const toDesk = (topic, extras) => ({audience: 'desk', topic, ...extras});

function cancellationNotices(event) {
  const {side, wasConfirmed, isChange, byCurator, endedAChange} = event;
  const unconfirmedTopic = isChange ? 'changeCanceled' : 'requestCanceled';
  const topic = wasConfirmed ? 'visitCanceled' : unconfirmedTopic;
  const extras = {endedAChange, byCurator};
  if (side === 'provider') {
    return [toTraveler(topic, extras), byCurator && toDesk(topic, extras)];
  }
  return [
    toDesk(topic, extras),
    // They know of it, but their calendar does not.
    wasConfirmed && toTraveler('youCanceled', {...extras, mailOnly: true}),
  ];
}

// "completed" is no news, and "replaced" is told as the new time's confirmation.
const noticesByKind = {
  requested: ({isChange}) => [
    toDesk(isChange ? 'changeRequested' : 'requested'),
  ],
  confirmed: ({isChange}) => [
    toTraveler(isChange ? 'timeChanged' : 'confirmed'),
  ],
  declined: ({isChange}) => [
    toTraveler(isChange ? 'changeDeclined' : 'declined'),
  ],
  lapsed: () => [toTraveler('lapsed')],
  canceled: cancellationNotices,
  // When the original was canceled, that message tells of this too.
  withdrawn: ({originalStatus}) => [
    originalStatus === 'completed' && toTraveler('changeOvertaken'),
  ],
  message: ({message}) => [toDesk('visitMessage', {message})],
};

const findEvents = (db, eventIds) =>
  db.many(sql`
    select e.id, e.kind, e.side, e.message, e.actor_id, e.booking_id, ${recipientsColumn},
      b.replaces_id is not null as is_change,
      b.confirmed_start is not null as was_confirmed,
      (select status from bookings where id = b.replaces_id) as original_status,
      exists (select from users where id = e.actor_id and role = 'curator') as by_curator,
      e.kind = 'canceled' and exists (
        select from bookings change join booking_events ending on ending.booking_id = change.id
        where change.replaces_id = b.id and ending.kind = 'withdrawn') as ended_a_change
    from booking_events e join bookings b on b.id = e.booking_id
    where e.id = any(${eventIds}) order by e.id`);

/** Decides who hears of an event in a booking's history. */
async function announceEvent(app, event) {
  const {id, kind, bookingId, actorId, recipients} = event;
  const notices = (noticesByKind[kind]?.(event) ?? []).filter(Boolean);
  await tell(app, {
    claim: sql`
      update booking_events set announced = true
      where id = ${id} and not announced returning id`,
    notices: notices.map(notice => ({...notice, bookingId})),
    recipients: recipients.filter(({userId}) => userId !== actorId),
  });
}

export async function announceEvents(app, pace, {eventIds}) {
  for (const event of await findEvents(app.db, eventIds)) {
    await pace.giveWay();
    await announceEvent(app, event);
  }
}
