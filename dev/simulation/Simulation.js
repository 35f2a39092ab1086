import fc from 'fast-check';
import {RuleError} from '../../src/domain/orderRules';
import {ApiError} from '../../src/services/api/ApiError';
import {InMemoryApi} from '../api/InMemoryApi';
import {ENVIRONMENT_ACTIONS} from './environmentActions';
import {History} from './History';
import {SELLER_ACTIONS} from './sellerActions';
import {SimulatedPhone} from './SimulatedPhone';

const ACTIONS = {...SELLER_ACTIONS, ...ENVIRONMENT_ACTIONS};
const PAGE_SIZE = 2;
const LATENCY_MS = 100;
const RECOVERY_STEP_MS = 60000;

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, {weight, fields}]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      phoneIndex: fc.nat(1),
      ...fields,
    }),
  })),
);

export const scenarioArbitrary = fc.array(actionArbitrary, {
  maxLength: 80,
  size: 'max',
});

/** Refusals that a screen would show are expected; anything else is a defect. */
function ignoreExpectedError(error) {
  const isExpected =
    error instanceof RuleError ||
    error instanceof ApiError ||
    ['storage_error', 'order_already_submitted', 'not_found'].includes(
      error.code,
    );
  if (!isExpected) {
    throw error;
  }
}

/** One seller on two phones, against one in-memory API and ERP. Needs fake timers. */
export class Simulation {
  history = new History();

  constructor(company) {
    this.api = new InMemoryApi({company, pageSize: PAGE_SIZE});
    this.phones = [new SimulatedPhone(this.api), new SimulatedPhone(this.api)];
  }

  async start() {
    for (const phone of this.phones) {
      await phone.start();
      await phone.signIn();
      phone.network.delayMs = LATENCY_MS;
    }
  }

  async runAction(action) {
    const phone = this.phones[action.phoneIndex];
    const {api, history} = this;
    try {
      await phone.resume();
      if (action.name in SELLER_ACTIONS) {
        await Promise.all([
          phone.stores.catalog.load(),
          phone.stores.customers.load(),
        ]);
      }
      await ACTIONS[action.name].run(
        {api, history, phone, ignoreExpectedError},
        action,
      );
    } catch (error) {
      if (!phone.process.isCrashed) {
        ignoreExpectedError(error);
      }
    }
  }

  /** Ends all faults; then the seller opens each phone and taps "Sync now". */
  async recover() {
    for (const phone of this.phones) {
      phone.clearFaults();
      phone.setOnline(true);
      phone.services.appState.setForeground(true);
    }
    await this.syncManually();
    // That sync may be the first to find that a session has expired.
    if (this.phones.some(phone => phone.stores.session.status === 'expired')) {
      await this.syncManually();
    }
  }

  async syncManually() {
    for (const phone of this.phones) {
      await phone.resume();
      phone.stores.sync.syncNow();
    }
    await jest.advanceTimersByTimeAsync(RECOVERY_STEP_MS);
  }

  async stop() {
    await Promise.all(this.phones.map(phone => phone.stop()));
    jest.clearAllTimers();
  }
}
