import {test} from 'node:test';
import which from 'which';
import {withDeployment} from '../../support/deployment.js';
import {restoreBackup} from './scenarios/backup.js';

const skip =
  !which.sync('pg_dump', {nothrow: true}) && 'pg_dump is not on PATH';

test(
  'the documented backup brings back bookings, photos, sign-ins and owed mail',
  {skip},
  () => withDeployment(restoreBackup, {bookings: 8, photos: 2}),
);
