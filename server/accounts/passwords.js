import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they compose accents and Hangul.
const normalized = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalized(password));

export const passwordMatches = (passwordHash, password) =>
  verify(passwordHash, normalized(password));
