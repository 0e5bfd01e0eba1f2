// Every place, person and review here is made up. The Korean is model-written.
import afterHours from './afterHours.js';
import bambooWind from './bambooWind.js';
import brickworks from './brickworks.js';
import camelliaPress from './camelliaPress.js';
import cypressRoom from './cypressRoom.js';
import emberHouse from './emberHouse.js';
import fivePeaks from './fivePeaks.js';
import hundredDrawers from './hundredDrawers.js';
import longEcho from './longEcho.js';
import moonJarAtelier from './moonJarAtelier.js';
import peachHour from './peachHour.js';
import pineFire from './pineFire.js';
import plumCourtyard from './plumCourtyard.js';
import rainComb from './rainComb.js';
import slowSteps from './slowSteps.js';
import stoneTangerine from './stoneTangerine.js';
import tideline from './tideline.js';

export const SAMPLE_PLACES = [
  plumCourtyard,
  cypressRoom,
  pineFire,
  slowSteps,
  peachHour,
  hundredDrawers,
  afterHours,
  longEcho,
  rainComb,
  brickworks,
  moonJarAtelier,
  tideline,
  fivePeaks,
  bambooWind,
  stoneTangerine,
  camelliaPress,
  emberHouse,
];
