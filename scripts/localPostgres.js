import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

// PostgreSQL will not run as root.
const NOBODY = { uid: 65534, gid: 65534 };

function findBinaries() {
  const folders = [...globSync('/usr/lib/postgresql/*/bin'), ...process.env.PATH.split(delimiter)];
  return folders.find((folder) =>
    ['initdb', 'pg_ctl'].every((tool) => existsSync(join(folder, tool))),
  );
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export const hasLocalPostgres = () => Boolean(findBinaries());

/** A throw-away PostgreSQL on loopback, removed by `stop` or when this process exits. */
export async function startLocalPostgres() {
  const binaries = findBinaries();
  const folder = mkdtempSync(join(tmpdir(), 'secops-postgres-'));
  const owner = process.getuid?.() === 0 ? NOBODY : null;
  if (owner) chownSync(folder, owner.uid, owner.gid);

  const port = await freePort();
  const call = (tool, ...args) =>
    execFileSync(join(binaries, tool), ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300`;
  const start = () => call('pg_ctl', '-l', join(folder, 'log'), '-o', settings, 'start');
  const crash = () => call('pg_ctl', '-m', 'immediate', 'stop');

  function stop() {
    process.off('exit', stop);
    if (existsSync(join(folder, 'data', 'postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }

  process.on('exit', stop);
  call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash, stop };
}
