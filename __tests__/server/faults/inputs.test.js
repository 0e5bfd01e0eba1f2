import {test} from 'node:test';
import {withDeployment} from '../../support/deployment.js';
import {exceedLimits} from './scenarios/limits.js';
import {failLoudly} from './scenarios/logs.js';
import {sendMalformedInput} from './scenarios/malformed.js';

test('malformed input to any route gets a clear answer, never a 5xx', () =>
  withDeployment(sendMalformedInput, {inputs: 800}));

test('what is too large or too frequent is refused early, in little memory', () =>
  withDeployment(exceedLimits, {repeats: 2}));

test('logs hold no password, token, code or note, even when everything fails', () =>
  withDeployment(failLoudly));
