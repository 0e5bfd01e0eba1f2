import {readFileSync} from 'node:fs';
import Mustache from 'mustache';
import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

const SMTP_TIMEOUT_MS = 10_000;

const template = name => readFileSync(new URL(name, import.meta.url), 'utf8');
const htmlLetter = template('letter.html.mustache');
const textLetter = template('letter.txt.mustache');

// A mail server that will not relay for us also says so in reply to the address.
const BLAMES_US = /^53[045]|\b5\.7\.\d|\brelay(ing)?\s|to relay/i;

const blamesAddress = ({command, responseCode, response}) =>
  command === 'RCPT TO' && responseCode >= 500 && !BLAMES_US.test(response);

export function createMailer({SMTP_URL, MAIL_FROM}) {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    senderAddress: parseAddresses(MAIL_FROM)[0].address,
    /**
     * A letter is `{language, subject, heading, paragraphs}` with, at will, `code`,
     * `facts: [{label, value}]`, `headline` (a fact that stands out),
     * `action: {label, url}`, `footnote` and `icalEvent`.
     * Call it from a job: it throws when another try could help.
     */
    async send(address, letter) {
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to: {address},
          subject: letter.subject,
          html: Mustache.render(htmlLetter, letter),
          text: Mustache.render(textLetter, letter, {}, {escape: String}),
          icalEvent: letter.icalEvent,
          // Keeps out-of-office replies away.
          headers: {'Auto-Submitted': 'auto-generated'},
        });
      } catch (error) {
        if (!blamesAddress(error)) {
          const {code, responseCode} = error;
          // The mail server's own words would carry the address into logs and jobs.
          throw new Error(`Sending mail failed: ${code} ${responseCode ?? ''}`);
        }
      }
    },
    close: () => transport.close(),
  };
}
