import {codeIn} from './accounts.js';

const SECRET_FIELD = /password|token$|^note$|^nonce$|authorizationCode/i;

/** Remembers the secrets that pass through calls and mail, to look for them in logs. */
export function collectSecrets(serverSecret, mail) {
  const secrets = new Set([serverSecret]);

  function remember(record) {
    const fields = record?.constructor === Object ? Object.entries(record) : [];
    for (const [field, value] of fields) {
      if (SECRET_FIELD.test(field) && value) {
        secrets.add(value);
      }
    }
  }

  return {
    watching: call => async (method, path, options) => {
      remember(options);
      remember(options?.body);
      const reply = await call(method, path, options);
      remember(reply.body);
      return reply;
    },
    foundIn(logs) {
      const numbers = new Set(logs.match(/(?<![\w.])\d{6}\b/g));
      return [
        ...[...secrets].filter(secret => logs.includes(secret)),
        ...mail.messages.map(codeIn).filter(code => numbers.has(code)),
      ];
    },
  };
}
