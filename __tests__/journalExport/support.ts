import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {i18n} from '@/i18n';
import {makeExport} from '@/services/journalExport/makeExport';

export const ALWAYS = {from: '2000-01-01', to: '2099-12-31'};

/** What the console does, up to the file that it would save. */
export async function exported(api, businessId, request = {}) {
  const {files, fake} = fakeDevice();
  const {report, file} = await makeExport(
    await api.exportPlan(businessId),
    {format: 'yayoi', period: ALWAYS, again: false, ...request},
    {
      api,
      files,
      t: i18n.getFixedT('en'),
      signal: new AbortController().signal,
      onProgress() {},
    },
  );
  const entries = unzipSync(new Uint8Array(fake.disk.get(file.path)));
  // Node's own decoder, so that the writer's library does not judge itself.
  const textOf = name =>
    new TextDecoder(name.includes('yayoi') ? 'shift_jis' : 'utf-8', {
      fatal: true,
    }).decode(entries[name]);
  return {
    report,
    entries,
    rows: report.files.flatMap(
      name => Papa.parse(textOf(name), {skipEmptyLines: true}).data,
    ),
    notes: report.notesFile ? strFromU8(entries[report.notesFile]) : '',
    mark: () => api.markExported(businessId, report.mark),
  };
}
