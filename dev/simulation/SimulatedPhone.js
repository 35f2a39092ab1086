import {RootStore} from '../../src/models/RootStore';
import {getLogin} from '../testing/createTestPhone';
import {SellerPhone} from '../testing/SellerPhone';

const WRITE_METHODS = ['setMany', 'removeMany', 'clear'];
const READ_METHODS = ['getMany', 'getAllKeys'];

/**
 * A phone whose requests and storage writes follow queues of faults. A write
 * fault is 'fail', 'crashBefore' or 'crashAfter'. A crashed process can reach
 * neither storage nor the network, so only what it had stored survives.
 */
export class SimulatedPhone extends SellerPhone {
  requestFaults = [];
  writeFaults = [];
  process = {isCrashed: false};

  constructor(api) {
    super({api});
    this.network.selectFault = () => this.requestFaults.shift();
  }

  async start() {
    this.process = {isCrashed: false};
    this.rootStore = new RootStore(this.createProcessServices(this.process));
    await this.rootStore.start();
  }

  /** Kills the process without letting it finish anything. */
  crash() {
    this.process.isCrashed = true;
  }

  createProcessServices(process) {
    const {storage, keychain, network} = this.services;
    const guard =
      call =>
      async (...parameters) => {
        if (process.isCrashed) {
          throw new Error('The process has crashed');
        }
        return call(...parameters);
      };
    const openDatabase = name => {
      const database = storage.openDatabase(name);
      return Object.fromEntries([
        ...READ_METHODS.map(method => [method, guard(database[method])]),
        ...WRITE_METHODS.map(method => [
          method,
          guard(argument => this.write(() => database[method](argument))),
        ]),
      ]);
    };
    return {
      ...this.services,
      storage: {openDatabase},
      keychain: {
        loadTokens: guard(keychain.loadTokens),
        saveTokens: guard(keychain.saveTokens),
        clearTokens: guard(keychain.clearTokens),
      },
      network: {
        createWebSocket: network.createWebSocket,
        httpAdapter: guard(network.httpAdapter),
      },
    };
  }

  async write(applyWrite) {
    const fault = this.writeFaults.shift();
    if (!fault || fault === 'crashAfter') {
      await applyWrite();
    }
    if (fault && fault !== 'fail') {
      this.crash();
    }
    if (fault) {
      throw new Error(`Simulated write fault: ${fault}`);
    }
  }

  /** Restarts after a crash, and signs in again after an expired session. */
  async resume() {
    if (this.process.isCrashed) {
      await this.restart();
    }
    const {session} = this.stores;
    if (session.status !== 'signedIn') {
      const {user, tokens} = this.api.sessions.signIn(getLogin('ana'));
      await session.startSession({
        ...tokens,
        user: session.user ?? user,
        company: session.company,
      });
    }
  }

  clearFaults() {
    this.requestFaults = [];
    this.writeFaults = [];
  }
}
