import {languageOf} from '@ongi/rules/accounts/roles';
import {checkInvitee} from '@ongi/rules/admin/invitee';
import {sql} from '../database/sql.js';
import {enqueue} from '../jobs/queue.js';
import {checkPlaceExists} from './editing.js';
import {appoint} from './people.js';
import {invitationWords} from './words.js';

export const SEND_INVITATION = 'send_staff_invitation';

/** Inviting somebody to their own place again sends the e-mail again. */
export const inviteStaff = ({db, clock}, invitation) =>
  db.transaction(async tx => {
    const {email, displayName, placeId, preferredLanguage} = invitation;
    await checkPlaceExists(tx, placeId);
    const {id} = await appoint(tx, {
      email,
      post: {role: 'staff', placeId, preferredLanguage},
      profile: {displayName, createdAt: clock.now()},
      check: user => checkInvitee(user, invitation),
    });
    await enqueue(tx, SEND_INVITATION, {userId: id});
    return id;
  });

export async function sendInvitation({db, mailer, settings}, {userId}) {
  const invitee = await db.one(sql`
    select u.role, u.display_name, u.preferred_language, m.subject as email, p.name, p.name_ko
    from users u
    join places p on p.id = u.place_id
    join sign_in_methods m on m.user_id = u.id and m.provider = 'email'
    where u.id = ${userId}`);
  // They may have been removed while the mail server was down.
  if (!invitee) {
    return;
  }
  const {email, displayName, name, nameKo} = invitee;
  const language = languageOf(invitee);
  const isKorean = language === 'ko';
  const {actionLabel, ...words} = invitationWords[language]({
    name: displayName,
    place: (isKorean && nameKo) || name,
  });
  const query = new URLSearchParams({email, ...(isKorean && {lang: language})});
  await mailer.send(email, {
    ...words,
    language,
    action: {
      label: actionLabel,
      url: `${settings.PUBLIC_URL}/app/reset-password?${query}`,
    },
  });
}
