import {camelCase} from 'change-case';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 12_000;
// PostgreSQL gives up first, so a connection that we lost keeps nothing locked.
const ABANDON_AFTER_MS = 10_000;
// Queries built from optional fields have many shapes; the rest run unprepared.
const MAX_PREPARED_STATEMENTS = 500;

const {DATE, TIMESTAMPTZ} = pg.types.builtins;
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;

// Dates and instants come back as the strings that the API and the rules use.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
types.setTypeParser(DATE, text => text);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));

const statementNames = new Map();

function statementName(text) {
  // The right plan for a search depends on what is sought, so it is never kept.
  if (text.includes(' ilike ')) {
    return undefined;
  }
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `ongi_${statementNames.size}`);
  }
  return statementNames.get(text);
}

const fieldNames = Object.create(null);
const fieldName = ({name}) => (fieldNames[name] ??= camelCase(name));

export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is unavailable (${cause.message || cause.code})`, {
      cause,
    });
  }
}

// SQLSTATEs that a new connection cures.
const OUTAGE_STATES = [
  '08', // The connection failed
  '0A000', // A migration outdated a prepared statement
  '25006', // A failover left this database read-only
  '25P03', // The transaction was abandoned
  '40', // It was rolled back, as after a deadlock
  '53', // Resources ran out
  '57', // A timeout or an operator stepped in
];

const isOutage = error =>
  !(error instanceof pg.DatabaseError) ||
  OUTAGE_STATES.some(state => error.code.startsWith(state));

async function fetchRecords(client, {text, values}) {
  try {
    const name = statementName(text);
    const {rows, fields} = await client.query({
      name,
      text,
      values,
      rowMode: 'array',
    });
    const names = fields.map(fieldName);
    // V8 makes a slow dictionary of an object that grows field by field.
    const blank = Object.fromEntries(names.map(field => [field, null]));
    return rows.map(row => {
      const record = {...blank};
      names.forEach((field, index) => (record[field] = row[index]));
      return record;
    });
  } catch (error) {
    throw isOutage(error) ? new DatabaseUnavailable(error) : error;
  }
}

const querier = many => ({many, one: async query => (await many(query))[0]});

export function createPool(databaseUrl, options) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A cut connection fails its own query and the pool opens another. Without
  // these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** `many` and `one` take a `sql` query and give records with camelCase fields. */
export function openDatabase(databaseUrl) {
  const pool = createPool(databaseUrl, {
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: ABANDON_AFTER_MS,
    idle_in_transaction_session_timeout: ABANDON_AFTER_MS,
    types,
  });

  async function withClient(work) {
    const client = await pool.connect().catch(error => {
      throw new DatabaseUnavailable(error);
    });
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const transaction = work =>
    withClient(async client => {
      const tx = querier(query => fetchRecords(client, query));
      // Code that opens its own transaction can so be part of a larger one.
      tx.transaction = innerWork => innerWork(tx);
      await tx.many({text: 'begin'});
      try {
        const result = await work(tx);
        await tx.many({text: 'commit'});
        return result;
      } catch (error) {
        if (!(error instanceof DatabaseUnavailable)) {
          await tx.many({text: 'rollback'});
        }
        throw error;
      }
    });

  return {
    ...querier(query => withClient(client => fetchRecords(client, query))),
    transaction,
    close: () => pool.end(),
  };
}
