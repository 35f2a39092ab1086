import {jwtDecode} from 'jwt-decode';
import {refreshTokens} from './auth';

const SESSION_END_CODES = ['account_removed', 'session_expired'];

/** The signed-in user's tokens, kept in the keychain. */
export class Credentials {
  tokens = null;
  refreshPromise = null;

  /** `onSessionEnded(code)` is awaited when the API refuses a refresh. */
  constructor({keychain, onSessionEnded}) {
    this.keychain = keychain;
    this.onSessionEnded = onSessionEnded;
  }

  /** The access token's `{sub, companyId, role}`, or null without tokens. */
  get claims() {
    return this.tokens && jwtDecode(this.tokens.accessToken);
  }

  async load() {
    this.tokens = await this.keychain.loadTokens();
  }

  async save({accessToken, refreshToken}) {
    await this.keychain.saveTokens({accessToken, refreshToken});
    this.tokens = {accessToken, refreshToken};
  }

  async clear() {
    this.tokens = null;
    await this.keychain.clearTokens();
  }

  /** The refresh token does not rotate, so it identifies the session. */
  isSameSession(tokens) {
    return this.tokens?.refreshToken === tokens.refreshToken;
  }

  /** Replaces `refusedTokens`. Concurrent callers share one request. */
  async refresh(api, refusedTokens) {
    if (this.tokens?.accessToken !== refusedTokens.accessToken) {
      return;
    }
    this.refreshPromise ??= this.requestTokens(api, refusedTokens).finally(
      () => {
        this.refreshPromise = null;
      },
    );
    await this.refreshPromise;
  }

  async requestTokens(api, refusedTokens) {
    try {
      const {accessToken} = await refreshTokens(
        api,
        refusedTokens.refreshToken,
      );
      if (this.isSameSession(refusedTokens)) {
        this.tokens = {...refusedTokens, accessToken};
        // If this fails, the stored refresh token still works after a restart.
        await this.keychain.saveTokens(this.tokens).catch(console.warn);
      }
    } catch (error) {
      if (
        SESSION_END_CODES.includes(error.code) &&
        this.isSameSession(refusedTokens)
      ) {
        await this.onSessionEnded(error.code);
      }
      throw error;
    }
  }
}
