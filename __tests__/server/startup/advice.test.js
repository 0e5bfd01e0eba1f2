import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {databaseUrlOf, dropDatabase} from '../../../dev/databases.js';
import {raw} from '../../../server/database/sql.js';
import {readSettings} from '../../../server/settings.js';
import {withDeployment} from '../../support/deployment.js';
import {eventually} from '../../support/eventually.js';
import {spawnServer} from '../../support/serverProcess.js';

const REQUIRED = {
  DATABASE_URL: 'postgres:///ongi',
  SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://ongi.test',
  SMTP_URL: 'smtps://mail.ongi.test',
  MAIL_FROM: 'Ongi <hello@ongi.test>',
  PHOTO_DIR: 'photos',
};

test('a missing or wrong setting is named, and its value is not repeated', () => {
  readSettings({...REQUIRED, TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1'});
  for (const [name, value] of [
    ...Object.keys(REQUIRED).map(each => [each, '']),
    ['DATABASE_URL', 'mysql://ongi:hunter2@db'],
    ['SECRET', 'hunter2'],
    ['PUBLIC_URL', 'ongi.test'],
    ['SMTP_URL', 'ongi:hunter2@mail'],
    ['MAIL_FROM', 'Ongi'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['APNS_PRIVATE_KEY', 'hunter2'],
  ]) {
    assert.throws(() => readSettings({...REQUIRED, [name]: value}), {
      message: new RegExp(`^Set ${name} to (?!.*hunter2).+$`),
    });
  }
});

test('a server that cannot start says what to do in one line', t =>
  withDeployment(async ({db, environment, folder, startServer}) => {
    const stopsWith = (cause, settings, advice) =>
      t.test(cause, async () => {
        const server = spawnServer({...environment, ...settings});
        if (await server.listening) {
          server.signal('SIGKILL');
        }
        assert.equal(await server.ended, 1);
        assert.match(server.output(), /^(?!.*hunter2).+\n$/);
        assert.match(server.output(), advice);
      });

    await stopsWith(
      'missing settings',
      {SECRET: '', PHOTO_DIR: ''},
      /^Set SECRET to .+; PHOTO_DIR to /,
    );
    await stopsWith(
      'no database server',
      {DATABASE_URL: `postgres:///ongi?host=${folder}&password=hunter2`},
      /Start PostgreSQL, or set DATABASE_URL/,
    );

    await db.many(raw('create table places ()'));
    await stopsWith("another program's database", {}, /for Ongi alone/);
    await db.many(raw('drop table places'));

    const ascii = `ongi_test_${randomBytes(6).toString('hex')}`;
    await db.many(
      raw(
        `create database ${ascii} encoding 'SQL_ASCII' locale 'C' template template0`,
      ),
    );
    t.after(() => dropDatabase(ascii));
    await stopsWith(
      'a database that is not UTF8',
      {DATABASE_URL: databaseUrlOf(ascii)},
      /createdb -E UTF8/,
    );

    await stopsWith(
      'half a provider',
      {NAVER_CLIENT_SECRET: ''},
      /^Set NAVER_CLIENT_SECRET too/,
    );

    await writeFile(join(folder, 'file'), '');
    const running = await startServer({
      PHOTO_DIR: join(folder, 'file', 'photos'),
    });
    await t.test('but a photo folder that cannot be written only warns', () =>
      eventually(() => assert.match(running.output(), /Set PHOTO_DIR to/)),
    );
    await stopsWith(
      'a taken port',
      {PORT: new URL(running.url).port},
      /is taken/,
    );
  }));
