import {devPage, devRoute} from '../devPage.js';

const SHOWN_PUSHES = 50;

const list = `
<p>Every push that Ongi has sent since it started, newest first. A link starts the app as a tap on a
locked phone would: follow it in the browser that got the push. <a href="">Reload</a></p>
{{#pushes}}
<hr>
<p><a href="/dev/push/{{index}}/tap">{{title}}</a> ({{data.audience}})<br>{{body}}</p>
{{/pushes}}
{{^pushes}}<p>Nothing yet.</p>{{/pushes}}`;

/** What a phone's system does for the dev device of dev/device/push.jsx. */
export const pushRoutes = (standIn, phones) => async app => {
  app.get('/push', devRoute, (request, reply) => {
    const pushes = phones.pushes
      .map((push, index) => ({...push, index}))
      .slice(-SHOWN_PUSHES)
      .reverse();
    return devPage(reply, 'Dev pushes', list, {pushes});
  });

  app.get('/push/:index/tap', devRoute, ({params}, reply) => {
    const push = phones.pushes[Number(params.index)];
    if (push) {
      phones.tap(push);
    }
    return reply.redirect('/app/');
  });

  app.get('/push/permission', devRoute, async () => ({
    granted: standIn.grantsPermission,
  }));

  app.get(
    '/push/phones/:token',
    {...devRoute, websocket: true},
    (socket, {params: {token}}) => {
      const pass = push => socket.send(JSON.stringify(push));
      socket.on('close', phones.connect(token, pass));
    },
  );
};
