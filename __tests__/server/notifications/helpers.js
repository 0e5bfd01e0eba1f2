import {randomBytes} from 'node:crypto';
import {buildServer} from '../../../server/buildServer.js';

/** Signs `user` in on a phone that takes pushes. */
export async function addPhone(
  server,
  user,
  {platform = 'ios', token = randomBytes(32).toString('hex')} = {},
) {
  const session = await server.signIn(user);
  await server.succeed('PUT', '/me/push-token', {
    token: session.accessToken,
    body: {token, platform},
  });
  const pushes = () => server.standIns.push.sentTo(token);
  return {
    ...session,
    token,
    pushes,
    titles: () => pushes().map(({title}) => title),
    mails: () => server.standIns.mail.sentTo(user.email),
  };
}

/** A scene whose traveler holds an iPhone and whose desk holds an Android phone. */
export async function addSceneWithPhones(server, fields) {
  const scene = await server.addScene(fields);
  const settled = async work => {
    const result = await work;
    await server.finishJobs();
    return result;
  };
  return {
    ...scene,
    guest: await addPhone(server, scene.traveler),
    desk: await addPhone(server, scene.staff, {platform: 'android'}),
    request: request => settled(server.addBooking(scene, request)),
    book: request => settled(server.addConfirmedBooking(scene, request)),
    answer: ({id}, verb, body, as = scene.staff) =>
      settled(
        server.succeed('POST', `/staff/bookings/${id}/${verb}`, {as, body}),
      ),
    cancel: ({id}, body) =>
      settled(
        server.succeed('POST', `/bookings/${id}/cancel`, {
          as: scene.traveler,
          body,
        }),
      ),
  };
}

/** Another server on the same database, for the length of test `t`. */
export async function addSecondServer(server, t) {
  const app = await buildServer({
    settings: server.app.settings,
    clock: server.clock,
  });
  await app.listen({host: '127.0.0.1', port: 0});
  t.after(() => app.close());
  return app;
}

/** An iCalendar text's properties by name, unfolded. */
export const calendarFields = file =>
  Object.fromEntries(
    String(file)
      .replace(/\r?\n /g, '')
      .split(/\r?\n/)
      .map(line => [line.split(/[:;]/)[0], line.slice(line.indexOf(':') + 1)]),
  );
