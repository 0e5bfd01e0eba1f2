import {EventEmitter} from 'node:events';
import pg from 'pg';

const CHANNELS = ['place_changed', 'booking_changed', 'access_changed'];
const RECONNECT_MS = 250;
const HEARTBEAT_MS = 5000;

/**
 * PostgreSQL's notifications as events named after their channel. Whatever is
 * sent between `lost` and `restored` is missed, so listeners start afresh then.
 */
export class Bus extends EventEmitter {
  listening = false;
  #databaseUrl;
  #client;
  #timer;
  #closed = false;

  constructor(databaseUrl) {
    super();
    this.#databaseUrl = databaseUrl;
  }

  async open() {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    this.#client = client;
    const reconnect = () => this.#reconnect(client);
    client.on('error', reconnect);
    client.on('notification', ({channel, payload}) =>
      this.emit(channel, payload),
    );
    try {
      await client.connect();
      await client.query(CHANNELS.map(name => `listen ${name};`).join(''));
    } catch {
      reconnect();
      return;
    }
    // It may have been cut in the very packet that answered.
    if (client !== this.#client) {
      return;
    }
    // A connection can die without a word, which only a query reveals.
    this.#timer = setInterval(
      () => client.query('select 1').catch(reconnect),
      HEARTBEAT_MS,
    ).unref();
    this.listening = true;
    this.emit('restored');
  }

  #reconnect(client) {
    if (this.#closed || client !== this.#client) {
      return;
    }
    this.#client = null;
    this.listening = false;
    client.end().catch(() => {});
    clearInterval(this.#timer);
    this.#timer = setTimeout(() => this.open(), RECONNECT_MS);
    this.emit('lost');
  }

  async close() {
    this.#closed = true;
    clearTimeout(this.#timer);
    await this.#client?.end();
  }
}
