import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { withoutNul } from './parameters.js';

const POOL_SIZE = 10;

// Times and counts are bigint columns that fit a double.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

class Client extends pg.Client {
  constructor(options) {
    super(options);
    // A lost connection also fails the query in flight; unheard, this event would end the process.
    this.on('error', () => {});
  }

  query(text, parameters, ...rest) {
    return super.query(
      text,
      Array.isArray(parameters) ? withoutNul(parameters) : parameters,
      ...rest,
    );
  }
}

export function connectPostgres(connectionString, log) {
  const options = {
    connectionString,
    types,
    application_name: 'secops-alerts',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Frees an organisation's lock if the machine that holds it drops off the network.
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool({ ...options, Client, max: POOL_SIZE });
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  return {
    engine: 'postgres',
    dialect: new PostgresDialect({ pool }),
    pool,
    newClient: () => new Client(options),
  };
}
