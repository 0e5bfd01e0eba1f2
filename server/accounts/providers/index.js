import {MAX_NAME_LENGTH} from '@ongi/rules/accounts/limits';
import {PROVIDER_NAMES, PROVIDERS} from '@ongi/rules/accounts/methods';
import {accountRefusals, providerRefusals} from '@ongi/rules/accounts/refusals';
import {displayName} from '@ongi/rules/accounts/schemas';
import {email} from '@ongi/rules/fields';
import {Refusal} from '@ongi/rules/refusals';
import {SettingsError} from '../../settings.js';
import {UNNAMED} from '../words.js';
import {createApple} from './apple.js';
import {ProofRefused} from './calls.js';
import {createKakao} from './kakao.js';
import {createNaver} from './naver.js';

const kinds = {
  apple: {create: createApple, switchedOnBy: 'APPLE_BUNDLE_ID'},
  kakao: {create: createKakao, switchedOnBy: 'KAKAO_APP_ID'},
  naver: {create: createNaver, switchedOnBy: 'NAVER_CLIENT_ID'},
};

const NEEDED_WITH = {
  APPLE_BUNDLE_ID: ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  APPLE_SERVICES_ID: ['APPLE_BUNDLE_ID', 'APPLE_REDIRECT_URI'],
  NAVER_CLIENT_ID: ['NAVER_CLIENT_SECRET'],
};

function checkComplete(settings) {
  for (const [name, needed] of Object.entries(NEEDED_WITH)) {
    const missing = needed.filter(each => !settings[each]);
    if (settings[name] && missing.length > 0) {
      throw new SettingsError(
        `Set ${missing.join(', ')} too, or unset ${name}.`,
      );
    }
  }
}

const usableEmail = email.nullish().catch(null);

const usableName = name =>
  displayName
    .catch(UNNAMED)
    .parse([...(name ?? '')].slice(0, MAX_NAME_LENGTH).join(''));

/** Kakao, Naver and Apple, as far as the settings switch them on. */
export function createProviders(app) {
  checkComplete(app.settings);
  const enabled = PROVIDERS.filter(
    provider => app.settings[kinds[provider].switchedOnBy],
  );
  const clients = new Map(
    enabled.map(provider => [provider, kinds[provider].create(app)]),
  );

  async function ask(provider, question) {
    if (!clients.has(provider)) {
      throw new Refusal(accountRefusals.providerOff);
    }
    try {
      return await question(clients.get(provider));
    } catch (error) {
      if (error instanceof ProofRefused) {
        throw new Refusal(providerRefusals.refused(PROVIDER_NAMES[provider]));
      }
      app.log.warn({err: error, provider});
      throw new Refusal(providerRefusals.down(PROVIDER_NAMES[provider]));
    }
  }

  return {
    enabled,
    /** Gives the sign-in method that a login proves, and a name for a new profile. */
    async verify(provider, proof) {
      const person = await ask(provider, client => client.verify(proof));
      const {subject, grant} = person;
      return {
        displayName: usableName(person.name),
        method: {
          provider,
          subject,
          reportedEmail: usableEmail.parse(person.email),
          revocationSecret: await app.keyring.seal({subject, grant}),
        },
      };
    },
    revoke: (provider, link) => ask(provider, client => client.revoke(link)),
    readAppleNotice: token => ask('apple', apple => apple.readNotice(token)),
  };
}
