import {z} from '@ongi/rules/fields';
import {accountSettings} from './accounts/settings.js';
import {pushSettings} from './notifications/settings.js';

export class SettingsError extends Error {}

const address = (protocol, error) => z.url({protocol, error});

const secretAdvice = 'a random text of 32 characters or more';
const databaseAdvice =
  "PostgreSQL's address, like postgres://user:password@host/ongi";
const portAdvice = 'a port number';
const senderAdvice = 'the sender of e-mails, like "Ongi <hello@ongi.example>"';

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z
  .string()
  .refine(
    list => list.split(',').every(each => proxy.safeParse(each.trim()).success),
    "the proxies' addresses, like 127.0.0.1,10.0.0.0/8",
  );

// Each message completes "Set NAME to …".
const settingsSchema = z.object({
  DATABASE_URL: z
    .string(databaseAdvice)
    .regex(/^postgres(ql)?:\/\//, databaseAdvice),
  SECRET: z.string(secretAdvice).min(32, secretAdvice),
  PUBLIC_URL: address(
    /^https?$/,
    'the address that people reach this server at, like https://ongi.example',
  ).transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: address(
    /^smtps?$/,
    "the mail server's address, like smtps://user:password@host",
  ),
  MAIL_FROM: z.string(senderAdvice).regex(/\S@\S/, senderAdvice),
  PHOTO_DIR: z.string('the folder that keeps photos'),
  PORT: z.coerce
    .number(portAdvice)
    .int(portAdvice)
    .min(0, portAdvice)
    .max(65535, portAdvice)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: proxies.optional(),
  MAP_TILES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info')
    .default('info'),
  ...accountSettings,
  ...pushSettings,
});

/** A command that needs only some settings gives their `names`. */
export function readSettings(environment, names) {
  const schema = names
    ? settingsSchema.pick(Object.fromEntries(names.map(name => [name, true])))
    : settingsSchema;
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const {success, data, error} = schema.safeParse(Object.fromEntries(given));
  if (!success) {
    const steps = error.issues.map(
      ({path, message}) => `${path[0]} to ${message}`,
    );
    throw new SettingsError(`Set ${steps.join('; ')}.`);
  }
  return data;
}
