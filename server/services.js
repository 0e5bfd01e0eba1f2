import {Bus} from './database/bus.js';
import {openDatabase} from './database/database.js';
import {createRateLimits} from './http/rateLimits.js';
import {createJobQueue} from './jobs/queue.js';
import {createSweeps} from './jobs/sweeps.js';
import {createKeyring} from './keyring.js';
import {createMailer} from './mail/mailer.js';
import {createCatalog} from './places/catalog.js';

/** Gives `app` what every subject shares, as `app.db`, `app.clock` and so on. */
export async function addServices(app, {settings, clock}) {
  const {log} = app;
  const databaseUrl = settings.DATABASE_URL;
  const db = openDatabase(databaseUrl);
  const bus = new Bus(databaseUrl);
  const keyring = createKeyring(settings.SECRET);
  const jobs = createJobQueue({databaseUrl, log});
  const sweeps = createSweeps({log});
  const mailer = createMailer(settings);
  const rateLimits = createRateLimits({db, clock, keyring, sweeps});
  const catalog = createCatalog({db, bus, clock});

  const services = {
    settings,
    clock,
    db,
    bus,
    keyring,
    jobs,
    sweeps,
    mailer,
    rateLimits,
    catalog,
  };
  for (const [name, service] of Object.entries(services)) {
    app.decorate(name, service);
  }

  await bus.open();
  app.addHook('onClose', async () => {
    await Promise.all([jobs.stop(), sweeps.stop(), bus.close()]);
    mailer.close();
    await db.close();
  });
}
