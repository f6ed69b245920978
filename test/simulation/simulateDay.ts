import { jobs } from '@/domain/jobs';
import { SECOND_MS } from '@/domain/time/durations';

import { DRIVER_ACTIONS, OFFICE_ACTIONS } from './actions';
import { createChooser } from './createChooser';
import { createSimulation } from './createSimulation';
import { injectFault } from './faults';
import { assertInvariants } from './invariants/assertInvariants';
import {
  assertPhonesShowServerData,
  assertSubmittedStopsShownDone,
} from './invariants/phoneInvariants';
import { settleSimulation } from './settleSimulation';

/** A driver's actions run sequentially. The office's run concurrently, to simulate several users. */
async function runUserAction(phone, chooser, name) {
  if (phone.isBusy) return;
  phone.logEvent(phone.session ? name : 'signIn');
  if (!phone.session) return phone.signIn();

  const { runAction } = DRIVER_ACTIONS[name] ?? OFFICE_ACTIONS[name];
  phone.isBusy = name in DRIVER_ACTIONS;
  try {
    await runAction(phone, chooser);
  } finally {
    phone.isBusy = false;
  }
}

/** The action keeps running during later turns when `runMs` is too short for it. */
async function runTurn(simulation, turn) {
  const { clock, server, driverPhones, officePhone, reportError } = simulation;
  const { action, actionSeed, fault, faultSeed, runMs, skipMs } = turn;
  const chooser = createChooser(actionSeed);
  const phone =
    action in OFFICE_ACTIONS ? officePhone : chooser.chooseItem(driverPhones);

  if (fault) injectFault(phone, createChooser(faultSeed), fault);
  runUserAction(phone, chooser, action).catch(reportError);
  await clock.advanceTime(runMs);
  assertSubmittedStopsShownDone(simulation);

  if (skipMs === 0) return;
  clock.skipTime(skipMs);
  for (const job of Object.values(jobs)) job.handler(server).catch(reportError);
}

/** A launch without signal shows what the phone stored. */
async function assertCacheIsCurrent(simulation) {
  const phone = simulation.chooser.chooseItem(simulation.phones);
  phone.logEvent('restart without signal');
  phone.services.deviceStatus.setState({ isConnected: false });
  await simulation.clock.advanceTime(SECOND_MS);
  phone.restartApp();
  await simulation.clock.advanceTime(SECOND_MS);
  assertPhonesShowServerData({ ...simulation, phones: [phone] });
}

function formatEvent([time, values]) {
  const texts = values.map((value) =>
    typeof value === 'string' ? value : JSON.stringify(value)
  );
  return [time.toISOString(), ...texts].join(' ');
}

/** Runs `day`, and rejects with its event log when an invariant is violated. */
export async function simulateDay(day, mutations) {
  const simulation = await createSimulation(day.timingSeed, mutations);
  const originalLogger = console.error;
  console.error = simulation.reportError;
  try {
    await simulation.clock.advanceTime(SECOND_MS);
    for (const turn of day.turns) await runTurn(simulation, turn);
    await settleSimulation(simulation);
    assertInvariants(simulation);
    await assertCacheIsCurrent(simulation);
    const [unexpectedError] = simulation.unexpectedErrors;
    if (unexpectedError) throw new Error(`unexpected ${unexpectedError.stack}`);
    return simulation;
  } catch (error) {
    const eventLog = simulation.events.map(formatEvent).join('\n');
    throw new Error(`${error.message}\n\n${eventLog}`, { cause: error });
  } finally {
    console.error = originalLogger;
  }
}
