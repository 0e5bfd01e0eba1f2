import Mustache from 'mustache';

export const devRoute = {config: {access: 'anyone'}, schema: {hide: true}};

const frame = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{pageTitle}} · Ongi</title>
<style>
  body {max-width: 680px; margin: 24px auto; padding: 0 16px; font: 16px/1.5 sans-serif}
  summary {padding: 12px 0; border-top: 1px solid lightgray; cursor: pointer}
  iframe {width: 100%; height: 620px; border: 0}
</style>
<h1>{{pageTitle}}</h1>
{{>content}}`;

export const devPage = (reply, pageTitle, content, view) =>
  reply
    .type('text/html')
    .send(Mustache.render(frame, {...view, pageTitle}, {content}));
