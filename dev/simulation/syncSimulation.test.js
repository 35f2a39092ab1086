import fc from 'fast-check';
import {
  assertCustomersAndEmailsExistOnce,
  assertDraftsKeepLastEdit,
  assertPhoneAgreesWithServer,
  assertSubmissionsExistOnce,
} from './invariants';
import {createSimulationCompany} from './company';
import {scenarioArbitrary, Simulation} from './Simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 5000;

const company = createSimulationCompany();
const startTime = Date.now();

async function checkScenario(actions) {
  jest.setSystemTime(startTime);
  const simulation = new Simulation(company);
  try {
    await simulation.start();
    for (const action of actions) {
      await simulation.runAction(action);
    }
    await simulation.recover();

    for (const phone of simulation.phones) {
      await assertPhoneAgreesWithServer(phone);
      // What memory showed must also be what storage holds.
      await phone.restart();
      await assertPhoneAgreesWithServer(phone);
    }
    await assertSubmissionsExistOnce(simulation);
    assertDraftsKeepLastEdit(simulation);
    assertCustomersAndEmailsExistOnce(simulation);
  } finally {
    await simulation.stop();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  // The app warns about each storage fault that it survives.
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it(
  'loses and duplicates nothing under random edits and faults',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
