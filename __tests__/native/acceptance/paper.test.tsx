import {
  fill,
  enter,
  gone,
  launch,
  layOut,
  press,
  pressLabel,
  setConnected,
  shown,
  system,
  writeCell,
} from './tablet';
import {PDFDocument} from '@cantoo/pdf-lib';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {pdfPages, textsOf} from '~/support/programs/pdfPages';
import {SAMPLES} from '~/__tests__/receipts/samples';

/** For a sheet whose cancelling shows nothing. */
async function pressAndWait(name) {
  await press(name);
  await new Promise(resolve => setTimeout(resolve, 300));
}

async function onePage() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return pdf.save();
}

test('acceptance 6: a denied camera is explained, and Import scan still adds a PDF', async () => {
  system.cameraAllowed = false;
  await launch(seedWith());
  await pressLabel('Receipts');
  await shown('Capture');
  await press('Capture');
  await shown(/access to it is turned off/);
  await press(/settings/i);
  expect(Linking.openSettings).toHaveBeenCalled();

  await pressAndWait('Import scan');
  await shown(/^No receipts/);
  system.picks = [{name: '請求書 1.pdf', bytes: await onePage()}];
  await press('Import scan');
  await gone(/^No receipts/);
  layOut();
  await pressLabel(/^Unlinked.*請求書 1\.pdf/);
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('Pdf').props.source.uri).toMatch(
      /^file:.*\.pdf$/,
    ),
  );
});

test('acceptance 7: a photo that is linked to a slip shows in its side pane, and can be zoomed', async () => {
  await launch(seedWith());
  await pressLabel('Receipts');
  await shown('Capture');
  system.photo = SAMPLES.jpeg;
  await press('Capture');
  if (Platform.OS === 'android') {
    await press(/^Use/);
  }
  await gone(/^No receipts/);
  layOut();
  await pressLabel(/^Unlinked, /);
  await press('New slip from this');
  await press('Payment slip');
  await fill('Account, line 1', '728');
  await enter('Account, line 1');
  await writeCell('Amount', '3300');
  await press('Save');
  await screen.findByLabelText(/^Linked, /);
  await pressLabel('Slips');
  await press(/¥3,300/);
  await waitFor(() =>
    expect(screen.getByLabelText('Receipt').props.source.uri).toMatch(
      /^file:.*\.jpg$/,
    ),
  );
  layOut();
  await press('Zoom in');
  await waitFor(() =>
    expect(screen.getAllByText('150%').at(-1)).toBeOnTheScreen(),
  );
});

test('acceptance 8: the monthly graph reads 50,000 for March and 20,000 for April', async () => {
  const sales = [
    slip('sales', '2026-03-10', [line(111, 511, 50_000)]),
    slip('sales', '2026-04-10', [line(111, 511, 20_000)]),
  ];
  await launch(
    seedWith(sales, {entityType: 'sole', fiscalStartMonth: 1}),
    '2026-05-01',
  );
  await pressLabel('Graphs');
  await press('Monthly sales', 'tab');
  await screen.findByLabelText('March 2026, Sales 50,000');
  expect(screen.getByLabelText('April 2026, Sales 20,000')).toBeOnTheScreen();
  layOut();
  await waitFor(() =>
    expect(
      screen.UNSAFE_root.findAll(each => /^RNSVG(Rect|Path)$/.test(each.type))
        .length,
    ).toBeGreaterThanOrEqual(2),
  );
});

test('acceptance 9: offline, with no printer and after cancelled sheets, the table is saved as a PDF with its period and totals', async () => {
  await launch(
    seedWith([
      slip('sales', TODAY, [line(111, 511, 50_000)]),
      slip('payment', TODAY, [line(728, 111, 3000), line(725, 111, 1200)]),
    ]),
  );
  await setConnected(false);
  await pressLabel('Books');
  await press('Revenue and expenses', 'tab');
  await shown('¥45,800');
  await press('Share');
  await shown('Save PDF');

  Object.assign(system, {hasPrinter: false, cancelsSheets: true});
  for (const name of ['Print', 'Save PDF', 'Send PDF']) {
    await pressAndWait(name);
  }
  expect([system.printed, system.saved, system.shared]).toEqual([[], [], []]);
  expect(screen.queryAllByRole('alert')).toHaveLength(0);
  expect(screen.queryByText('PDF saved')).toBeNull();

  Object.assign(system, {hasPrinter: true, cancelsSheets: false});
  await press('Save PDF');
  await shown('PDF saved');
  const [{name, bytes}] = system.saved;
  expect(name).toMatch(/^Revenue and expenses.*\.pdf$/);
  const texts = pdfPages(bytes).flatMap(textsOf).join('|');
  for (const words of [
    '1 Jan 2027 – 31 Jan 2027',
    'Total revenue|50,000',
    'Approximate profit|45,800',
  ]) {
    expect(texts).toContain(words);
  }
  await pressAndWait('Print');
  await pressAndWait('Send PDF');
  await waitFor(() => expect(system.shared).toHaveLength(1));
  expect([
    system.printed[0].bytes.equals(bytes),
    system.shared[0].bytes.equals(bytes),
  ]).toEqual([true, true]);
});
