import {DatabaseUnavailable} from './database/database.js';
import {SettingsError} from './settings.js';

function adviceFor(error) {
  if (error instanceof SettingsError) {
    return error.message;
  }
  if (error instanceof DatabaseUnavailable) {
    return `${error.message}. Start PostgreSQL, or set DATABASE_URL to a database that exists.`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken. Stop what uses it, or set PORT to another.`;
  }
  return error;
}

/** Ends a command that cannot start, in one line where the cure is known. */
export function exitWithAdvice(error) {
  console.error(adviceFor(error));
  process.exit(1);
}
