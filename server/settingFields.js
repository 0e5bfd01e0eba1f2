// Schemas for settings. Each message completes "Set NAME to …".
import {createPrivateKey} from 'node:crypto';
import {z} from '@ongi/rules/fields';

export const origin = usual =>
  z
    .url({protocol: /^https?$/, error: `an origin, like ${usual}`})
    .transform(url => url.replace(/\/+$/, ''))
    .default(usual);

/** A text that `read` turns into a value, or throws on. */
export const readWith = (read, advice) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(advice);
      return z.NEVER;
    }
  });

// Many ways of setting the environment hold only one line.
export const privateKey = readWith(
  pem => createPrivateKey(pem.replaceAll('\\n', '\n')),
  "the text of the key's .p8 file",
);
