import {devPage, devRoute} from './devPage.js';

const SHOWN_MESSAGES = 50;

const list = `
<p>Every e-mail that Ongi has sent since it started, newest first. <a href="">Reload</a></p>
{{#messages}}
<details name="message" {{#isNewest}}open{{/isNewest}}>
  <summary><b>{{subject}}</b> to {{to}}</summary>
  <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" title="{{subject}}" srcdoc="<base target=_blank>{{html}}"></iframe>
</details>
{{/messages}}
{{^messages}}<p>Nothing yet.</p>{{/messages}}`;

export const mailInbox = mail => async app => {
  app.get('/mail', devRoute, (request, reply) => {
    const messages = mail.messages
      .slice(-SHOWN_MESSAGES)
      .reverse()
      .map((message, index) => ({...message, isNewest: index === 0}));
    return devPage(reply, 'Dev inbox', list, {messages});
  });
};
