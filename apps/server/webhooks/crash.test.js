import { test } from 'node:test';
import { deliverThroughKills } from './testing/killRun.js';

test('5,000 events reach a flaky receiver through ten kills, under one id each', (t) =>
  deliverThroughKills(t, {
    engine: 'sqlite',
    processes: 1,
    endpoints: 1,
    alerts: 5000,
    kills: 10,
  }));
