import {resolve} from 'node:path';
import {Command, InvalidArgumentError, Option} from 'commander';
import {findFirm} from '~/server/admin';
import type {Context} from '~/server/context';
import {findClient} from '~/server/export/findClient';
import {readExportPlan} from '~/server/export/plan';
import {exportToFolder} from '~/server/export/toFolder';
import type {Day} from '@/domain/calendar';
import {
  FORMATS,
  type ExportReport,
  type Format,
} from '@/domain/journalExport/exportJournal';
import {readDay} from '@/domain/journalFile/cells';
import {Refusal} from '@/domain/problem';
import {i18n, problemText} from '@/i18n';
import {noticeText, stemOf} from '@/services/journalExport/wording';

const NOTICES_PRINTED = 100;

interface Flags {
  from: Day;
  to: Day;
  format: Format;
  out: string;
  firm?: string;
  onlyNew?: boolean;
}

function day(typed: string): Day {
  const read = readDay(typed);
  if (!read) {
    throw new InvalidArgumentError('Give a day with its year, as 2026-04-01.');
  }
  return read;
}

function printReport(report: ExportReport, {onlyNew}: Flags, folder: string) {
  const {slipCount, exportedBefore, waiting, notices, notesFile} = report;
  console.log(`Folder:      ${folder}`);
  report.files.forEach(name => console.log(`File:        ${name}`));
  console.log(`Slips:       ${slipCount}`);
  console.log(`Receipts:    ${report.receiptCount}`);
  if (exportedBefore) {
    console.log(
      onlyNew
        ? `Left out:    ${exportedBefore} slips that were exported before`
        : `Warning:     ${exportedBefore} of these slips were exported before, and importing them again doubles them. --only-new leaves them out.`,
    );
  }
  if (waiting) {
    console.log(`Left out:    ${waiting} batches that wait for a decision`);
  }
  if (notesFile) {
    console.log(`Notes:       ${notices.length}, all listed in ${notesFile}`);
    for (const notice of notices.slice(0, NOTICES_PRINTED)) {
      console.log(`  ${noticeText(i18n.t, notice)}`);
    }
  }
}

async function exportClient(context: Context, wanted: string, flags: Flags) {
  const {from, to, format} = flags;
  if (to < from) {
    throw new Error(`--to ${to} is before --from ${from}.`);
  }
  const firm = flags.firm ? await findFirm(context, flags.firm) : undefined;
  const client = await findClient(context, wanted, firm?.id);
  const plan = await readExportPlan(context.db, client);
  const folder = resolve(flags.out);
  const report = await exportToFolder(context, client, plan, {
    folder,
    format,
    period: {from, to},
    stem: stemOf(plan.business.name, {from, to}),
    again: !flags.onlyNew,
    wordNotice: notice => noticeText(i18n.t, notice),
  }).catch(error => {
    throw error instanceof Refusal
      ? new Error(problemText(i18n.t, error))
      : error;
  });
  printReport(report, flags, folder);
}

export const exportCommand = (
  run: (work: (context: Context) => Promise<void>) => Promise<void>,
): Command =>
  new Command('export')
    .description("write a client's accepted slips and receipts to a folder")
    .argument('<client>', 'email address or business name')
    .requiredOption('--from <day>', 'first slip date', day)
    .requiredOption('--to <day>', 'last slip date', day)
    .addOption(
      new Option('--format <format>', 'layout of the journal files')
        .choices(FORMATS)
        .makeOptionMandatory(),
    )
    .requiredOption('--out <folder>', 'where to write; made if needed')
    .option('--only-new', 'leave out slips that were exported before')
    .option('--firm <firm>', 'for a client that has changed firms')
    .action((client: string, flags: Flags) =>
      run(context => exportClient(context, client, flags)),
    );
