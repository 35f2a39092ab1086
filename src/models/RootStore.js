import {computed, makeObservable} from 'mobx';
import {createApiClient} from '../services/api/client';
import {Credentials} from '../services/api/Credentials';
import {
  connectQueryManagers,
  createQueryClient,
} from '../services/api/queryClient';
import {Database} from '../services/storage/Database';
import {PreferencesStore} from './PreferencesStore';
import {SessionStore} from './SessionStore';
import {UserStores} from './UserStores';

export class RootStore {
  constructor(services) {
    const database = new Database(services.storage.openDatabase('phone'));
    const queryClient = createQueryClient();
    const preferences = new PreferencesStore({
      database,
      locale: services.locale,
    });
    const credentials = new Credentials({
      keychain: services.keychain,
      onSessionEnded: errorCode => session.endSession(errorCode),
    });
    const api = createApiClient({
      baseUrl: services.config.apiUrl,
      httpAdapter: services.network.httpAdapter,
      credentials,
      getLanguage: () => preferences.resolvedLanguage,
    });
    const session = new SessionStore({
      database,
      api,
      credentials,
      openUserStores: userId =>
        UserStores.open({
          services,
          api,
          credentials,
          queryClient,
          session,
          userId,
        }),
    });
    Object.assign(this, {
      services,
      database,
      api,
      queryClient,
      preferences,
      session,
    });
    makeObservable(this, {stores: computed});
  }

  /** Includes the user's stores while a user's database is open. */
  get stores() {
    const {session, preferences, api, queryClient} = this;
    return {
      session,
      preferences,
      api,
      queryClient,
      ...session.userStores?.stores,
    };
  }

  start() {
    this.disconnectQueryManagers = connectQueryManagers(this.services);
    this.startPromise = this.restoreState();
    return this.startPromise;
  }

  async restoreState() {
    try {
      await this.database.open();
      await this.preferences.load();
      await this.session.restore();
    } catch (error) {
      // Nothing is deleted. Signing in opens storage again and shows the cause.
      console.warn(error);
      this.session.setStatus('signedOut');
    }
  }

  async dispose() {
    this.disconnectQueryManagers?.();
    this.session.userStores?.stopSync();
    await this.startPromise;
    await this.session.userStores?.dispose();
    this.queryClient.clear();
  }
}
