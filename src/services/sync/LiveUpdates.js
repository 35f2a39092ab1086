const INVALID_TOKEN_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;

/** Holds the WebSocket that announces changes, reconnecting with backoff. */
export class LiveUpdates {
  isEnabled = false;
  socket = null;
  reconnectTimer = null;
  failureCount = 0;

  constructor({network, apiUrl, credentials, requestSync}) {
    this.network = network;
    this.url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`;
    this.credentials = credentials;
    this.requestSync = requestSync;
  }

  setEnabled(isEnabled) {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) {
      this.connect();
    } else {
      this.disconnect();
    }
  }

  connect() {
    const socket = this.network.createWebSocket(this.url);
    socket.onopen = () =>
      socket.send(JSON.stringify({token: this.credentials.tokens.accessToken}));
    // Both messages lead to a sync: changes before "ready" were not announced.
    socket.onmessage = () => {
      this.failureCount = 0;
      this.requestSync();
    };
    socket.onclose = ({code}) => this.handleClose(code);
    this.socket = socket;
  }

  handleClose(code) {
    this.socket = null;
    if (code === INVALID_TOKEN_CLOSE_CODE) {
      // The sync refreshes the token, or learns that the session has ended.
      this.requestSync();
    }
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter keeps all phones from returning at once after a server restart.
    const jitteredDelayMs = delayMs * (1 + Math.random() / 2);
    this.reconnectTimer = setTimeout(() => this.connect(), jitteredDelayMs);
  }

  disconnect() {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      Object.assign(this.socket, {
        onopen: null,
        onmessage: null,
        onclose: null,
      });
      this.socket.close();
      this.socket = null;
    }
  }
}
