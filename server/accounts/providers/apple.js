import {hash} from 'node:crypto';
import {email, z} from '@ongi/rules/fields';
import {millisOf} from '@ongi/rules/time';
import {createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT} from 'jose';
import {spendOnce} from '../spentTokens.js';
import {
  CALL_TIMEOUT_MS,
  callProvider,
  ProofRefused,
  unexpected,
} from './calls.js';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_SECONDS = 5 * 60;
const NOTICE_SECONDS = 7 * 24 * 60 * 60;
const CLOCK_SKEW_SECONDS = 60;

// jose throws these, or a plain error, when it could not get Apple's keys.
const KEYS_UNAVAILABLE = [
  errors.JOSEError,
  errors.JWKSTimeout,
  errors.JWKSInvalid,
];

const eventSchema = z.object({
  type: z.string(),
  sub: z.string(),
  email: email.optional().catch(undefined),
});

const lastValidAt = seconds => new Date((seconds + CLOCK_SKEW_SECONDS) * 1000);

export function createApple({settings, clock, db}) {
  const {APPLE_API_URL, APPLE_BUNDLE_ID, APPLE_SERVICES_ID} = settings;
  const keys = createRemoteJWKSet(new URL(`${APPLE_API_URL}/auth/keys`), {
    timeoutDuration: CALL_TIMEOUT_MS,
  });

  async function claimsOf(token, options) {
    const {payload} = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: ISSUER,
      // An iPhone signs in as the app, and Android as the Services ID.
      audience: [APPLE_BUNDLE_ID, APPLE_SERVICES_ID].filter(Boolean),
      currentDate: clock.now(),
      clockTolerance: CLOCK_SKEW_SECONDS,
      ...options,
    }).catch(error => {
      const isBadToken =
        error instanceof errors.JOSEError &&
        !KEYS_UNAVAILABLE.includes(error.constructor);
      throw isBadToken ? new ProofRefused() : error;
    });
    return payload;
  }

  async function callAs(clientId, path, fields) {
    const now = Math.floor(millisOf(clock.now()) / 1000);
    const clientSecret = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: settings.APPLE_KEY_ID})
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(ISSUER)
      .setIssuedAt(now)
      .setExpirationTime(now + CLIENT_SECRET_SECONDS)
      .sign(settings.APPLE_PRIVATE_KEY);
    return callProvider(APPLE_API_URL + path, {
      form: {client_id: clientId, client_secret: clientSecret, ...fields},
    });
  }

  // Revoking takes a refresh token, which only this short-lived code can get.
  async function exchange(code, {aud, sub}) {
    const reply = await callAs(aud, '/auth/token', {
      grant_type: 'authorization_code',
      code,
      ...(aud === APPLE_SERVICES_ID && {
        redirect_uri: settings.APPLE_REDIRECT_URI,
      }),
    });
    if (!reply.ok && reply.body.error !== 'invalid_grant') {
      throw unexpected(reply);
    }
    if (!reply.ok || decodeJwt(reply.body.id_token).sub !== sub) {
      throw new ProofRefused();
    }
    return {clientId: aud, refreshToken: reply.body.refresh_token};
  }

  return {
    async verify({identityToken, authorizationCode, nonce, displayName}) {
      const claims = await claimsOf(identityToken, {
        requiredClaims: ['sub', 'exp'],
      });
      if (claims.nonce !== hash('sha256', nonce, 'hex')) {
        throw new ProofRefused();
      }
      const grant = await exchange(authorizationCode, claims);
      if (!(await spendOnce(db, claims.nonce, lastValidAt(claims.exp)))) {
        throw new ProofRefused();
      }
      return {
        subject: claims.sub,
        name: displayName,
        // A later token may leave the address out, which withdraws nothing.
        email:
          String(claims.email_verified) === 'true' ? claims.email : undefined,
        grant,
      };
    },

    async revoke({grant}) {
      const reply = await callAs(grant.clientId, '/auth/revoke', {
        token: grant.refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (!reply.ok) {
        throw unexpected(reply);
      }
    },

    async readNotice(token) {
      const {jti, iat, events} = await claimsOf(token, {
        requiredClaims: ['jti', 'events'],
        maxTokenAge: NOTICE_SECONDS,
      });
      return {
        id: jti,
        expiresAt: lastValidAt(iat + NOTICE_SECONDS),
        event: eventSchema.parse(
          typeof events === 'string' ? JSON.parse(events) : events,
        ),
      };
    },
  };
}
