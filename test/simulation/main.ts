import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { SECOND_MS } from '@/domain/time/durations';

import { DEFAULT_MAX_ACTION_COUNT, runSimulation } from './runSimulation';

const PROGRESS_INTERVAL_DAYS = 500;
const COUNTED_COLLECTIONS = ['inspections', 'shifts', 'points', 'alerts'];

function parsePositiveInteger(name, text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(
      `--${name} must be an integer from 1 to 999999999, got "${text}"`
    );
  }
  return Number(text);
}

function addDayTotals(totals, { database, faultCount }) {
  totals.days += 1;
  totals.faults += faultCount;
  for (const collection of COUNTED_COLLECTIONS) {
    totals[collection] =
      (totals[collection] ?? 0) + database.listDocuments(collection).length;
  }
}

async function runCommand() {
  const { values } = parseArgs({
    options: {
      days: { type: 'string', default: '1000' },
      actions: { type: 'string', default: String(DEFAULT_MAX_ACTION_COUNT) },
      seed: { type: 'string', default: String(randomInt(1, 1_000_000)) },
    },
  });
  const dayCount = parsePositiveInteger('days', values.days);
  const seed = parsePositiveInteger('seed', values.seed);
  const maxActionCount = parsePositiveInteger('actions', values.actions);
  const totals = { days: 0, faults: 0 };

  console.log(`Simulating ${dayCount} days with seed ${seed}.`);
  await runSimulation({
    dayCount,
    seed,
    maxActionCount,
    onDayPassed(simulation) {
      addDayTotals(totals, simulation);
      if (totals.days % PROGRESS_INTERVAL_DAYS === 0) {
        console.log(`${totals.days} days`);
      }
    },
  });
  const durationS = Math.round(performance.now() / SECOND_MS);
  console.log(`Passed in ${durationS} s: ${JSON.stringify(totals)}`);
}

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
