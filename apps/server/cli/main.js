import { Command } from 'commander';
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
  .command('normalize')
  .description("print a vendor's native records as Alerts, one a line")
  .argument('<source>', 'E1, E2, C1 or C2')
  .argument('[file]', "JSON Lines, an array or the vendor's envelope; standard input without it")
  .action(lazily('./normalize.js', 'normalize'));

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call already names its cause and its file.
  const explained = error instanceof OperatorError || error.syscall;
  console.error(explained ? `secops-alerts: ${error.message}` : error);
  process.exit(1);
}
