import {once} from 'node:events';
import {openSync} from 'node:fs';
import {connect} from 'node:net';
import execa from 'execa';
import waitUntil from 'p-wait-for';
import {ROOT_DIRECTORY} from './paths';
import {SetupError} from './SetupError';

export const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 180000;

async function isPortOpen(port) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** A long-running child process that can be stopped and started again. */
export class ServiceProcess {
  /**
   * `port`, when given, is awaited by `start`. Output goes to `logFile`, or to the
   * terminal without one. `onCrash(error)` reports an exit that was not requested.
   */
  constructor({name, command, environment, port, logFile, onCrash}) {
    Object.assign(this, {name, command, environment, port, logFile, onCrash});
    this.output = logFile ? openSync(logFile, 'a') : 'inherit';
  }

  async start() {
    const [executable, ...args] = this.command;
    this.isStopping = false;
    this.exitError = null;
    this.subprocess = execa(executable, args, {
      cwd: ROOT_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', this.output, this.output],
      reject: false,
    });
    this.subprocess.then(result => this.handleExit(result));
    if (this.port) {
      await waitUntil(() => this.checkReady(), {
        interval: 100,
        timeout: {
          milliseconds: START_TIMEOUT_MS,
          message: `${this.name} did not listen on port ${this.port}`,
        },
      });
    }
  }

  async stop(signal = 'SIGTERM') {
    this.isStopping = true;
    // execa follows an ignored SIGTERM with SIGKILL after 5 s.
    this.subprocess.kill(signal);
    await this.subprocess;
  }

  checkReady() {
    if (this.exitError) {
      throw this.exitError;
    }
    return isPortOpen(this.port);
  }

  handleExit({exitCode, signal, code}) {
    const logHint = this.logFile ?? 'its output above';
    this.exitError = new SetupError(
      `${this.name} stopped unexpectedly (${exitCode ?? signal ?? code}). See ${logHint}.`,
    );
    if (!this.isStopping) {
      this.onCrash(this.exitError);
    }
  }
}
