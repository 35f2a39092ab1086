import {randomBytes} from 'node:crypto';
import path from 'node:path';
import axios from 'axios';
import execa from 'execa';
import {v4 as createUuid} from 'uuid';
import {createDemoCompany} from '../data/companies';
import {findPicture} from '../data/pictures';
import {ErpControl} from '../erp/ErpControl';
import {queryDatabase} from './postgres';

export function createUniqueSuffix() {
  return randomBytes(4).toString('hex');
}

/** Operations on a running stack. `config` is plain data, so any process can use it. */
export class StackClient {
  isolatedCompanyIds = [];

  constructor(config) {
    Object.assign(this, config);
    this.seedClient = axios.create({baseURL: config.seedUrl, proxy: false});
  }

  /** Runs the operator's command line and resolves to its output. */
  async runCli(args) {
    // `poetry -C server install` writes a shebang that is relative to server/.
    const [python, script] = ['python', 'mascate'].map(name =>
      path.join(this.binDirectory, name),
    );
    const {stdout} = await execa(python, [script, ...args], {
      env: this.environment,
    });
    return stdout;
  }

  /** Resolves once the server has read every feed of the company's ERP. */
  async runImport(companyId) {
    await this.seedClient.post(`/companies/${companyId}/import`);
  }

  query(sql, values) {
    return queryDatabase(this.environment.DATABASE_URL, sql, values);
  }

  /** Loads a company from dev/data into the ERP stand-in and the database. Safe to repeat. */
  async seedCompany(company, {id, erpAccountKey}) {
    const erp = new ErpControl(this.erpUrl, erpAccountKey);
    await erp.createAccount(company, `${this.apiUrl}/erp/webhooks/${id}/stock`);
    const {feeds, logoFileName, ...values} = company;
    const seed = {
      ...values,
      connection: erp.connection,
      logoPath: logoFileName && findPicture(logoFileName).path,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    await this.seedClient.put(`/companies/${id}`, seed);
    return erp;
  }

  /** Seeds a copy of `company` that shares no id or e-mail address with any other. */
  async createIsolatedCompany(company) {
    const id = createUuid();
    this.isolatedCompanyIds.push(id);
    const suffix = createUniqueSuffix();
    const createEmail = localPart =>
      `${localPart}@${company.key}-${suffix}.example`;
    const users = company.users.map(user => ({
      ...user,
      email: createEmail(user.key),
    }));
    const erp = await this.seedCompany(
      {...company, users},
      {id, erpAccountKey: id},
    );
    return {
      id,
      name: company.name,
      users: Object.fromEntries(users.map(user => [user.key, user])),
      erp,
      createEmail,
    };
  }

  /** Stops the worker from polling the ERP for the companies that this client created. */
  async pauseErpConnections() {
    await this.query(
      "UPDATE erp_connections SET paused_until = '9999-01-01' WHERE company_id = ANY($1)",
      [this.isolatedCompanyIds],
    );
  }

  /** Resolves to the connection settings of a new ERP account with Aurora's master data. */
  async createErpAccount() {
    const erp = new ErpControl(this.erpUrl, createUniqueSuffix());
    await erp.createAccount(createDemoCompany('aurora'));
    return erp.connection;
  }

  /** Resolves to an axios instance that is signed in as `user`. */
  async createApiClient({email, password}, apiUrl = this.apiUrl) {
    const client = axios.create({baseURL: apiUrl, proxy: false});
    const {data} = await client.post('/auth/login', {email, password});
    client.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
    return client;
  }
}
