import {PDFDocument} from '@cantoo/pdf-lib';
import {importScans} from '@/store/receipts';
import {seedWith} from '~/support/books/seeds';
import {pick} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';

async function invoice(passwords, useObjectStreams) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('/Encrypt');
  if (passwords) {
    pdf.encrypt({...passwords, permissions: {modifying: false}});
  }
  return Buffer.from(await pdf.save({useObjectStreams}));
}

describe.each([true, false])('with object streams %s', streams => {
  test.each([
    ['no encryption', undefined, []],
    ['a password for editing only', {ownerPassword: 'owner'}, []],
    [
      'a password to open it',
      {ownerPassword: 'owner', userPassword: '1234'},
      ['receipts.password'],
    ],
  ])('a PDF with %s', async (_what, passwords, codes) => {
    const bytes = await invoice(passwords, streams);
    const app = await startApp({seed: seedWith()});
    const {refused} = await app.dispatch(importScans([await pick(app, bytes)]));
    expect(refused.map(({problem}) => problem.code)).toEqual(codes);
    expect(app.device.fake.disk.size).toBe(1 - codes.length);
  });
});
