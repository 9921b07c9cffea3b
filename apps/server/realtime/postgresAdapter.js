import { createAdapter } from '@socket.io/postgres-adapter';

/** Carries broadcasts between processes. Resolves once it is listening. */
export async function shareThroughPostgres(io, { database, log, onClose }) {
  let client;
  let closed = false;
  const listening = Promise.withResolvers();

  // The adapter never gives back a listener that it lost, so it must not borrow from the pool.
  async function connect() {
    if (closed) return new Promise(() => {});
    client = database.newClient();
    client.release = () => {};
    client.once('drain', listening.resolve);
    await client.connect().catch((error) => {
      listening.reject(error);
      throw error;
    });
    return client;
  }

  onClose(async () => {
    closed = true;
    await client.removeAllListeners('end').end();
  });
  const pool = { connect, query: (...query) => database.pool.query(...query) };
  const errorHandler = (err) => log.warn({ err }, 'Could not share a broadcast');
  io.adapter(createAdapter(pool, { errorHandler }));
  await listening.promise;
}
