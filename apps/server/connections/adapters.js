import { sourceOf } from '#core/sources/registry.js';
import { SourceError } from '#core/sources/SourceError.js';
import { openCredentials } from './credentials.js';
import { paced } from './pacing.js';

const BUSY_FOR_MS = 250;

/** An adapter holds its vendor's tokens, so each connection keeps one until its keys change. */
export function createAdapterCache(ctx) {
  const { db, vault, fetch, clock } = ctx;
  const isBusy = () => performance.now() - ctx.lastRequestAt < BUSY_FOR_MS;
  const cached = new Map();
  const create = (source, credentials) =>
    sourceOf(source).createAdapter({ credentials, fetch, clock });

  function open(row) {
    try {
      return openCredentials(vault, row);
    } catch {
      throw new SourceError('auth_failed', 'The stored keys cannot be read. Enter them again.');
    }
  }

  async function adapterFor({ id }) {
    const row = await db
      .selectFrom('connections')
      .select(['id', 'orgId', 'source', 'credentials'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) throw new SourceError('not_found', 'The connection was removed.');
    if (cached.get(id)?.sealed !== row.credentials) {
      cached.set(id, {
        sealed: row.credentials,
        adapter: paced(create(row.source, open(row)), isBusy),
      });
    }
    return cached.get(id).adapter;
  }

  return { adapterFor, create, forget: (id) => cached.delete(id) };
}
