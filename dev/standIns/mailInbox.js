import Mustache from 'mustache';

const SHOWN_MESSAGES = 50;

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Ongi dev inbox</title>
<style>
  body {max-width: 680px; margin: 24px auto; padding: 0 16px; font: 16px/1.5 sans-serif}
  summary {padding: 12px 0; border-top: 1px solid lightgray; cursor: pointer}
  iframe {width: 100%; height: 620px; border: 0}
</style>
<h1>Dev inbox</h1>
<p>Every e-mail that Ongi has sent since it started, newest first. <a href="">Reload</a></p>
{{#messages}}
<details name="message" {{#isNewest}}open{{/isNewest}}>
  <summary><b>{{subject}}</b> to {{to}}</summary>
  <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" title="{{subject}}" srcdoc="<base target=_blank>{{html}}"></iframe>
</details>
{{/messages}}
{{^messages}}<p>Nothing yet.</p>{{/messages}}`;

export const mailInbox = mail => async app => {
  app.get(
    '/mail',
    {config: {access: 'anyone'}, schema: {hide: true}},
    (request, reply) => {
      const messages = mail.messages
        .slice(-SHOWN_MESSAGES)
        .reverse()
        .map((message, index) => ({...message, isNewest: index === 0}));
      return reply.type('text/html').send(Mustache.render(page, {messages}));
    },
  );
};
