import { Command, Option } from 'commander';
import { explainDatabaseFailure } from '../db/failures.js';
import { OperatorError } from '../OperatorError.js';
import { VERSION } from '../version.js';

// A command's module loads only when it runs, so that a small command starts fast.
// Its export is called with the arguments, then the options.
const lazily =
  (file, name) =>
  async (...parameters) =>
    (await import(file))[name](...parameters);

const program = new Command('secops-alerts')
  .description('Triage and act on CrowdStrike, Defender and GuardDuty alerts from a phone')
  .version(VERSION);

program
  .command('serve')
  .description('run the server, with the SECOPS_* variables as its settings')
  .action(lazily('./serve.js', 'serve'));

program
  .command('sandbox')
  .description('run the server on loopback against simulated vendors, with a team to sign in as')
  .option('--port <number>', '0 picks a free port', '8080')
  .option('--data <folder>', 'where it keeps its data, and carries on from', '.sandbox')
  .option('--empty', 'start with no alerts, no drip of new ones and no webhook endpoint')
  .option('--ready-file <file>', 'after the first sync, write {url, apiKey, simulatorUrl} here')
  .action(lazily('./sandbox.js', 'sandbox'));

program
  .command('recover')
  .description('print a one-time link that lets a locked-out admin or member back in')
  .argument('<email>', "the member's e-mail address")
  .action(lazily('./recover.js', 'recover'));

program
  .command('normalize')
  .description("print a vendor's native records as Alerts, one a line")
  .argument('<source>', 'E1, E2, C1 or C2')
  .argument('[file]', "JSON Lines, an array or the vendor's envelope; standard input without it")
  .action(lazily('./normalize.js', 'normalize'));

program
  .command('receiver')
  .description('receive webhooks on loopback, check their signatures, and print one a line')
  .option('--port <number>', '0 picks a free port', '9000')
  .addOption(new Option('--secret <whsec>', "the endpoint's secret").env('SECOPS_RECEIVER_SECRET'))
  .option('--out <file>', 'append to this file in place of printing')
  .option('--status <code>', 'answer with this status, to see retries', '204')
  .action(lazily('./receiver.js', 'receiver'));

program
  .command('backup')
  .description('copy the database to a SQLite file, while servers keep running')
  .argument('<file>', 'a file that does not exist yet')
  .action(lazily('./maintenance.js', 'backup'));

program
  .command('rotate-key')
  .description('seal every stored secret with a new master key; stop the servers first')
  .action(lazily('./maintenance.js', 'rotateMasterKey'));

program
  .command('move-to-postgres')
  .description("copy the data folder's SQLite database into the empty one at SECOPS_DATABASE_URL")
  .action(lazily('./maintenance.js', 'moveToPostgres'));

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call already names its cause and its file.
  const { message } =
    error instanceof OperatorError || error.syscall ? error : (explainDatabaseFailure(error) ?? {});
  console.error(message ? `secops-alerts: ${message}` : error);
  process.exit(1);
}
