import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {whenAwake} from './hanging.js';

const tryLater = Object.assign(new Error('Try later'), {responseCode: 451});

/**
 * An SMTP server that keeps what it is sent. Set `down` to make it say
 * "try later", or `hangs` to make it say nothing.
 */
export async function startMailStandIn() {
  const standIn = {messages: [], down: false, hangs: false};
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom(address, session, done) {
      whenAwake(standIn).then(() => done(standIn.down && tryLater));
    },
    onData(stream, session, done) {
      const to = session.envelope.rcptTo[0].address;
      simpleParser(stream).then(({subject, text, html, attachments}) => {
        standIn.messages.push({to, subject, text, html, attachments});
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(standIn, {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Ongi <hello@ongi.test>',
    },
    sentTo: address => standIn.messages.filter(({to}) => to === address),
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
