import { digest } from 'testing/testDevice';

import { memoryMarker, memoryStore } from './memoryStore';
import { createNotes } from './notes';
import { createProblemLog } from './problemLog';

const logOn = (store = memoryStore()) =>
  createProblemLog(createNotes({ store, marker: memoryMarker(), digest }), () => new Date(0));
const written = () => new Promise(setImmediate);

test('it keeps the kind of an error and never its words, and counts repeats across launches', async () => {
  const store = memoryStore();
  for (let launch = 0; launch < 2; launch += 1) {
    const log = logOn(store);
    log.startStoring();
    await log.attempt('Could not read', () => JSON.parse('Asha Rao 9000054321'));
    log.record('Could not save', new Error('database or disk is full (Asha Rao)'));
    await written();
  }
  expect(await logOn(store).read()).toMatchObject([
    { what: 'Could not save', cause: 'Storage is full', times: 2 },
    { what: 'Could not read', cause: 'SyntaxError', times: 2 },
  ]);
  expect([...store.values.values()].join()).not.toMatch(/Asha|54321/);
});

test('it stays short, and writes nothing before the shop is open', async () => {
  const store = memoryStore();
  const log = logOn(store);
  for (let count = 1; count <= 60; count += 1) log.record(`Problem ${count}`);
  await written();
  expect(store.values.size).toBe(0);
  log.startStoring();
  await written();
  const problems = await logOn(store).read();
  expect([problems.length, problems[0]?.what]).toEqual([50, 'Problem 60']);
});
