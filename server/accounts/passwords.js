import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they compose accents and Hangul.
const normalized = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalized(password));

const decoyHash = hashPassword(randomUUID());

/** Takes as long without a hash as with one, so timing gives no account away. */
export const passwordMatches = async (passwordHash, password) =>
  verify(passwordHash ?? (await decoyHash), normalized(password));
