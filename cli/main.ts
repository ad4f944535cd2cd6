import {Command} from 'commander';
import {version} from '~/package.json';
import {messageOf} from '~/server/http/errors';
import {detailOf, Refusal} from '@/domain/problem';
import {adminCommand} from './admin';
import {previewCommand} from './preview';
import {serveCommand} from './serve';

function explain(error: unknown): string {
  if (error instanceof Refusal) {
    return messageOf(error);
  }
  // Node reports a failed connection to `localhost` once for each of its addresses.
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  return cause?.code === 'EADDRINUSE'
    ? `Port ${cause.port} is in use. Choose another with --port.`
    : detailOf(cause);
}

new Command('bookkeeping-voucher')
  .description(
    "Slip entry for a small business, and its accounting firm's server",
  )
  .version(version)
  .addCommand(serveCommand())
  .addCommand(adminCommand())
  .addCommand(previewCommand())
  .parseAsync()
  .catch(error => {
    console.error(`error: ${explain(error)}`);
    process.exit(1);
  });
