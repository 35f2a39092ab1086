import {Buffer} from 'node:buffer';
import {v4 as createUuid} from 'uuid';
import {HttpError} from './HttpError';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

function encodeUnsignedJwt(claims) {
  const encodePart = part =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({alg: 'none'})}.${encodePart(claims)}.`;
}

/** Tokens expire only on request, so a test's clock does not affect them. */
export class Sessions {
  sessionsByRefreshToken = new Map();
  refreshTokensByAccessToken = new Map();

  constructor(database) {
    this.database = database;
  }

  signIn({email, password}) {
    const user = this.database
      .list('user')
      .find(row => row.email === email.trim().toLowerCase());
    if (!user?.active || user.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    const refreshToken = createUuid();
    this.sessionsByRefreshToken.set(refreshToken, {
      id: createUuid(),
      userId: user.id,
      isExpired: false,
    });
    return {user, tokens: this.refresh(refreshToken)};
  }

  refresh(refreshToken) {
    const session = this.sessionsByRefreshToken.get(refreshToken);
    const user = session && this.database.get('user', session.userId);
    if (user && !user.active) {
      throw new HttpError(403, 'account_removed');
    }
    if (!session || session.isExpired) {
      throw new HttpError(400, 'session_expired');
    }
    const accessToken = encodeUnsignedJwt({
      sub: user.id,
      companyId: user.companyId,
      role: user.role,
      sid: session.id,
      exp: Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS,
      jti: createUuid(),
    });
    this.refreshTokensByAccessToken.set(accessToken, refreshToken);
    return {accessToken, refreshToken};
  }

  signOut(refreshToken) {
    this.sessionsByRefreshToken.delete(refreshToken);
  }

  /** The active user that `accessToken` belongs to, or undefined. */
  findUser(accessToken) {
    const session = this.sessionsByRefreshToken.get(
      this.refreshTokensByAccessToken.get(accessToken),
    );
    const user =
      session &&
      !session.isExpired &&
      this.database.get('user', session.userId);
    return user?.active ? user : undefined;
  }

  expireAccessTokens() {
    this.refreshTokensByAccessToken.clear();
  }

  expireSessions() {
    this.sessionsByRefreshToken.forEach(session => {
      session.isExpired = true;
    });
  }
}
