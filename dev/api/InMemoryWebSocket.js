const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const NORMAL_CLOSURE = 1000;
const UNAUTHORIZED_CLOSURE = 4401;
export const ABNORMAL_CLOSURE = 1006;

function scheduleMicrotask(callback) {
  // Jest's fake timers replace queueMicrotask, but not promises.
  Promise.resolve().then(callback);
}

/** The client end of `/sync/live`, with the part of WebSocket that the app uses. */
export class InMemoryWebSocket {
  readyState = CONNECTING;
  changedEntities = new Set();

  constructor(api, isReachable) {
    this.api = api;
    scheduleMicrotask(() =>
      isReachable ? this.open() : this.close(ABNORMAL_CLOSURE),
    );
  }

  send(text) {
    this.accessToken = JSON.parse(text).token;
    this.unsubscribe = this.api.database.subscribe(tableName =>
      this.queueChange(tableName),
    );
    scheduleMicrotask(() => this.deliverMessage({type: 'ready'}));
  }

  close(code = NORMAL_CLOSURE) {
    if (this.readyState === CLOSED) {
      return;
    }
    this.readyState = CLOSED;
    this.unsubscribe?.();
    scheduleMicrotask(() => this.onclose?.({code}));
  }

  open() {
    if (this.readyState === CONNECTING) {
      this.readyState = OPEN;
      this.onopen?.({});
    }
  }

  queueChange(tableName) {
    const [entity] = tableName.split(':');
    if (entity === 'pushOutcome') {
      return;
    }
    if (this.changedEntities.size === 0) {
      scheduleMicrotask(() => this.flushChanges());
    }
    this.changedEntities.add(entity);
  }

  flushChanges() {
    const entities = [...this.changedEntities];
    this.changedEntities.clear();
    this.deliverMessage({type: 'changed', entities});
  }

  deliverMessage(message) {
    if (!this.api.sessions.findUser(this.accessToken)) {
      this.close(UNAUTHORIZED_CLOSURE);
    } else if (this.readyState === OPEN) {
      this.onmessage?.({data: JSON.stringify(message)});
    }
  }
}
