import {parentPort, workerData} from 'node:worker_threads';
import {mapSvg} from './mapSvg.js';

parentPort.postMessage(mapSvg(workerData));
