import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {createErpApp} from '../erp/createErpApp';
import {createDatabaseIfMissing} from './postgres';
import {findPythonBinDirectory} from './python';
import {checkRedis} from './redis';
import {HOST, ServiceProcess} from './ServiceProcess';
import {reportError} from './SetupError';
import {StackClient} from './StackClient';

// Intervals are short, so that the stand-ins' changes show up while one watches.
const BASE_ENVIRONMENT = {
  SIGNING_KEY: 'development-signing-key-not-a-secret',
  ENCRYPTION_KEY: 'development-encryption-key-not-a-secret',
  SMTP_HOST: HOST,
  SMTP_SECURITY: 'none',
  MAIL_FROM: 'orders@mascate.example',
  MAIL_SWEEP_INTERVAL_SECONDS: '5',
  MAIL_RETRY_DELAY_SECONDS: '2',
  ERP_ORDER_STATUS_INTERVAL_SECONDS: '5',
  ERP_SWEEP_INTERVAL_SECONDS: '2',
  ERP_RETRY_DELAY_SECONDS: '1',
  RATE_LIMIT_PER_ADDRESS: '100000/minute',
};

export function formatUrl(port) {
  return `http://${HOST}:${port}`;
}

/** The server's processes and its stand-ins, for `npm run dev`, e2e and the fault run. */
export class Stack {
  cleanups = [];
  erpAccounts = new Map();

  /**
   * `directory` holds the media, the mail and the scheduler's state. Processes log to
   * `logDirectory`, or to the terminal without one. `ports` is `{api, erp, smtp, seed}`.
   */
  constructor({directory, logDirectory, ports, onCrash}) {
    Object.assign(this, {directory, logDirectory, ports, onCrash});
  }

  /** `stop` runs every cleanup, in reverse order, even when one fails. */
  addCleanup(cleanup) {
    this.cleanups.push(cleanup);
  }

  async stop() {
    while (this.cleanups.length > 0) {
      try {
        await this.cleanups.pop()();
      } catch (error) {
        reportError(error);
      }
    }
  }

  /** `environment` has the server's settings: DATABASE_URL, REDIS_URL and any others. */
  async start(environment) {
    const {directory, ports} = this;
    await checkRedis(environment.REDIS_URL);
    const binDirectory = await findPythonBinDirectory();
    await createDatabaseIfMissing(environment.DATABASE_URL);
    await mkdir(directory, {recursive: true});

    this.config = {
      binDirectory,
      apiUrl: formatUrl(ports.api),
      erpUrl: formatUrl(ports.erp),
      seedUrl: formatUrl(ports.seed),
      mailDirectory: path.join(directory, 'mail'),
      environment: {
        ...BASE_ENVIRONMENT,
        PUBLIC_URL: formatUrl(ports.api),
        MEDIA_DIRECTORY: path.join(directory, 'media'),
        TMPDIR: directory,
        SMTP_PORT: String(ports.smtp),
        ...environment,
      },
    };
    this.client = new StackClient(this.config);
    await this.client.runCli(['migrate']);
    await this.serveApp(createErpApp(this.erpAccounts), ports.erp);
    [this.api, this.worker] = await Promise.all([
      this.startApi('api', ports.api),
      this.startWorker('worker'),
      this.startScheduler(),
      this.startSmtp(),
      this.startUvicorn(
        'seed',
        ['--app-dir=dev/seed', 'seed_server:app'],
        ports.seed,
      ),
    ]);
  }

  async serveApp(expressApp, port) {
    const server = expressApp.listen(port, HOST);
    await once(server, 'listening');
    this.addCleanup(() => server.close().closeAllConnections());
  }

  async startProcess({name, command, port}) {
    const service = new ServiceProcess({
      name,
      command,
      port,
      environment: this.config?.environment,
      logFile: this.logDirectory && path.join(this.logDirectory, `${name}.log`),
      onCrash: this.onCrash,
    });
    this.addCleanup(() => service.stop());
    await service.start();
    return service;
  }

  startPythonModule(name, args, port) {
    const command = [
      path.join(this.config.binDirectory, 'python'),
      '-m',
      ...args,
    ];
    return this.startProcess({name, command, port});
  }

  startSmtp() {
    const {smtp: port} = this.ports;
    const args = [
      'aiosmtpd',
      '--nosetuid',
      '--smtputf8',
      `--listen=${HOST}:${port}`,
      '--class=aiosmtpd.handlers.Mailbox',
      this.config.mailDirectory,
    ];
    return this.startPythonModule('smtp', args, port);
  }

  startApi(name, port) {
    return this.startUvicorn(
      name,
      ['--factory', 'mascate.main:create_app'],
      port,
    );
  }

  startUvicorn(name, appArgs, port) {
    const args = [
      'uvicorn',
      ...appArgs,
      `--host=${HOST}`,
      `--port=${port}`,
      '--log-level=warning',
    ];
    return this.startPythonModule(name, args, port);
  }

  startWorker(name) {
    // The thread pool is one process, so a kill leaves no children behind.
    const args = [
      'celery',
      '--quiet',
      '--app=mascate.worker',
      'worker',
      '--pool=threads',
      '--concurrency=4',
      `--hostname=${name}@%h`,
    ];
    return this.startPythonModule(name, args);
  }

  startScheduler() {
    const args = [
      'celery',
      '--quiet',
      '--app=mascate.worker',
      'beat',
      `--schedule=${path.join(this.directory, 'schedule')}`,
    ];
    return this.startPythonModule('scheduler', args);
  }
}
