import {
  action,
  compareStructural,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';
import {logIn, logOut} from '../services/api/auth';
import {StoredValue} from '../services/storage/StoredValue';

const SIGNED_OUT = {status: 'signedOut', user: null, company: null};

/**
 * Who is signed in. `status` is starting, signedOut, signedIn, expired or
 * removed. `userStores` is open while it is signedIn or removed.
 */
export class SessionStore {
  status = 'starting';
  userStores = null;

  constructor({database, api, credentials, openUserStores}) {
    Object.assign(this, {database, api, credentials, openUserStores});
    this.stored = new StoredValue(database, 'session', SIGNED_OUT);
    makeObservable(this, {
      status: observable,
      userStores: observableRef,
      user: computedStruct,
      company: computedStruct,
      isManager: computed,
      setStatus: action,
    });
  }

  get user() {
    return this.stored.value.user;
  }

  get company() {
    return this.stored.value.company;
  }

  get isManager() {
    return this.user?.role === 'manager';
  }

  setStatus(status, userStores = null) {
    this.status = status;
    this.userStores = userStores;
  }

  /** Resumes the stored session without the network. */
  async restore() {
    await Promise.all([this.stored.load(), this.credentials.load()]);
    const {status} = this.stored.value;
    // The keychain outlives a reinstall, and is written before the session.
    const hasOwnTokens =
      this.user && this.credentials.claims?.sub === this.user.id;
    if (status === 'removed') {
      this.setStatus(status, await this.openUserStores(this.user.id));
    } else if (status === 'signedIn' && hasOwnTokens) {
      this.enterSession(await this.openUserStores(this.user.id));
    } else {
      this.setStatus(this.user ? 'expired' : 'signedOut');
      await this.credentials.clear();
    }
  }

  enterSession(userStores) {
    userStores.startSync();
    this.setStatus('signedIn', userStores);
  }

  async signIn({email, password}) {
    await this.startSession(await logIn(this.api, {email, password}));
  }

  /** Takes the response of a sign-in, an accepted invitation or a password reset. */
  async startSession({user, company, ...tokens}) {
    if (this.userStores) {
      await this.leaveSession('signedOut');
    }
    await this.credentials.save(tokens);
    const {role, companyId} = this.credentials.claims;
    const userStores = await this.openUserStores(user.id);
    await this.stored.save(() => ({
      status: 'signedIn',
      user: {...user, role, companyId},
      company,
    }));
    this.enterSession(userStores);
  }

  async updateProfile({user, company}) {
    const isUnchanged = compareStructural(
      [user, company],
      [this.user, this.company],
    );
    if (!isUnchanged) {
      await this.stored.save(current =>
        current.user?.id === user.id ? {user, company} : {},
      );
    }
  }

  setCompany(company) {
    return this.updateProfile({user: this.user, company});
  }

  /** Handles a refused refresh. Neither outcome deletes any data. */
  async endSession(errorCode) {
    if (errorCode === 'account_removed') {
      this.userStores?.stopSync();
      this.setStatus('removed', this.userStores);
    } else {
      await this.leaveSession('expired');
    }
    await this.stored.save(() => ({status: this.status}));
    await this.credentials.clear();
  }

  /** Unsent work stays in the user's own database until the next sign-in. */
  async signOut() {
    const {tokens} = this.credentials;
    await this.leaveSession('signedOut');
    await this.forgetUser();
    if (tokens) {
      // Offline, the discarded refresh token simply expires on the server.
      logOut(this.api, tokens.refreshToken).catch(error => {
        if (error.code !== 'network_error') {
          console.warn(error);
        }
      });
    }
  }

  /** Wipes a removed user's data, photos and tokens. */
  async confirmRemoval() {
    await this.userStores.erase();
    await this.leaveSession('signedOut');
    await this.forgetUser();
  }

  async leaveSession(status) {
    const {userStores} = this;
    this.setStatus(status);
    await userStores?.dispose();
  }

  async forgetUser() {
    await this.credentials.clear();
    // Without tokens, a session that a full disk left stored cannot be resumed.
    await this.stored.save(() => SIGNED_OUT).catch(console.warn);
  }
}
