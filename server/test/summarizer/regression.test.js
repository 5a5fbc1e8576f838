import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { scoreChatSet } from '../../eval/chat-sets.js';

const FLOORS = JSON.parse(readFileSync(new URL('../../eval/floors.json', import.meta.url), 'utf8'));

for (const [setName, floorsByRow] of Object.entries(FLOORS)) {
  test(`no figure on ${setName} is below its floor`, async () => {
    const report = JSON.parse(await scoreChatSet(setName, '--json'));

    const regressions = Object.entries(floorsByRow).flatMap(([row, floors]) =>
      Object.entries(floors)
        .filter(([metric, floor]) => (report[row][metric] ?? 0) < floor)
        .map(([metric, floor]) => `${row} ${metric} ${report[row][metric]} is below ${floor}`),
    );

    assert.deepEqual(regressions, []);
  });
}
