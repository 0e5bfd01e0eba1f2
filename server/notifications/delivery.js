import {CALENDAR_FILE_NAME, calendarOf} from './calendar.js';
import {dropDevice, findDevice} from './devices.js';
import {letterOf, pushOf} from './messages.js';
import {findSubject} from './records.js';
import {topics} from './topics.js';

/** A message can wait long for a service, so all that it rests on is read again. */
async function subjectIfStillDue(app, notice) {
  const subject = await findSubject(app, notice);
  const {holds = () => true} = topics[notice.audience][notice.topic];
  return subject && holds(subject.booking, app.clock.now()) ? subject : null;
}

export async function mailNotice(app, notice) {
  const subject = await subjectIfStillDue(app, notice);
  if (!subject?.reader.email) {
    return;
  }
  const method = topics[notice.audience][notice.topic].calendar;
  await app.mailer.send(subject.reader.email, {
    ...letterOf(notice, subject, app.settings),
    icalEvent: method && {
      method,
      filename: CALENDAR_FILE_NAME,
      content: await calendarOf(app, subject, method),
    },
  });
}

export async function pushNotice(app, platform, notice) {
  const device = await findDevice(app.db, notice.sessionId, platform);
  const subject = device && (await subjectIfStillDue(app, notice));
  if (!subject) {
    return;
  }
  const push = pushOf(notice, subject);
  if (!(await app.pushServices[platform].send(device.token, push))) {
    await dropDevice(app.db, device.token);
  }
}
