import pg from 'pg';
import {DatabaseUnavailable} from './database/database.js';
import {SettingsError} from './settings.js';

function adviceFor(error) {
  if (error instanceof SettingsError) {
    return error.message;
  }
  if (error instanceof DatabaseUnavailable) {
    return `${error.message}. Start PostgreSQL, or set DATABASE_URL to a database that exists.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL refused (${error.message}). Set DATABASE_URL to a database for Ongi alone that its user owns, where pg_trgm is available.`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken. Stop what uses it, or set PORT to another.`;
  }
  if (['listen', 'getaddrinfo'].includes(error.syscall)) {
    return `Set HOST and PORT to where this machine may listen (${error.message}).`;
  }
  return error;
}

/** Ends a command that cannot start, in one line where the cure is known. */
export function exitWithAdvice(error) {
  console.error(adviceFor(error));
  process.exit(1);
}
