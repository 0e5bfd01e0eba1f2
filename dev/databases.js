import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {openDatabase} from '../server/database/database.js';
import {raw, sql} from '../server/database/sql.js';

const SOCKET_DIRS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** The local server as psql finds it: by the PG settings, else by its socket. */
function localServerUrl() {
  const {PGHOST, PGPORT = '5432', PGUSER = userInfo().username} = process.env;
  const host =
    PGHOST ??
    SOCKET_DIRS.find(dir => existsSync(`${dir}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  const query = new URLSearchParams({host, port: PGPORT, user: PGUSER});
  return `postgres:///postgres?${query}`;
}

const serverUrl = process.env.DATABASE_URL || localServerUrl();

export function databaseUrlOf(name) {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(query) {
  const db = openDatabase(serverUrl);
  try {
    return await db.one(query);
  } finally {
    await db.close();
  }
}

/** Gives the address of the database, after making it if need be. */
export async function ensureDatabase(name) {
  if (
    !(await onServer(
      sql`select datname from pg_database where datname = ${name}`,
    ))
  ) {
    await onServer(
      raw(`create database "${name}" encoding 'UTF8' template template0`),
    );
  }
  return databaseUrlOf(name);
}

export const dropDatabase = name =>
  onServer(raw(`drop database if exists "${name}" with (force)`));
