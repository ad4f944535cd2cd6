import {
  androidBack,
  enter,
  fill,
  gone,
  hardwareKey,
  input,
  killAndLaunch,
  launch,
  moveApp,
  press,
  pressLabel,
  shown,
  startPayment,
  system,
  writeCell,
} from './tablet';
import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {shopping} from '~/support/books/copySamples';
import {seedWith} from '~/support/books/seeds';

test('acceptance 1, 2 and 3: Setup leaves empty books of one business, and 3,000 from 10,000 closes the cash book at 7,000', async () => {
  await launch();
  await fill('Business name', '喫茶みどり');
  await fill('Cash', '10,000');
  await press('Start');
  await shown('No slips yet — tap New.');
  expect(screen.getAllByText('¥0')).toHaveLength(4);

  await press('Settings');
  await shown('Phrases');
  expect(
    screen.queryAllByRole('button', {name: /add|another|switch|set up/i}),
  ).toHaveLength(0);

  await killAndLaunch();
  await startPayment('Supplies', '3000');
  await press('Save');
  await shown('Payment slip No. 1 saved.');
  await pressLabel('Books');
  await waitFor(() =>
    expect(screen.getAllByText('¥7,000').at(-1)).toBeOnTheScreen(),
  );
});

test('acceptance 4: an amount of 0 blocks Save, and one input serves every cell', async () => {
  await launch(seedWith());
  await startPayment('Supplies', '0');
  const amount = await input('Amount, line 1');
  await writeCell('Description', 'Paper');
  const description = await input('Description, line 1');
  expect(description === amount).toBe(true);
  // Either one breaks Japanese composition on iOS.
  expect(description.props.value).toBeUndefined();
  expect(description.props.maxLength).toBeUndefined();
  await press('Save');
  await shown('Amount must be at least 1');
});

test('acceptance 5: Copy opens a draft with the same lines, today’s date and the next number', async () => {
  await launch(seedWith([shopping('2027-01-04')]));
  await pressLabel(/^Actions for/);
  await press('Copy');
  await shown('No. 2');
  await shown(/6 Jan 2027/);
  await press('Save');
  await shown('Payment slip No. 2 saved.');
  expect(screen.getAllByText('¥3,700').length).toBeGreaterThanOrEqual(2);
});

test('a draft survives going to the background and being ended there', async () => {
  await launch(seedWith());
  await startPayment('Supplies', '4321');
  await moveApp('background');
  await killAndLaunch();
  await waitFor(() =>
    expect(screen.getAllByText('¥4,321').at(-1)).toBeOnTheScreen(),
  );
});

test('hardware keys move through the slip, leave it, close a dialog and save', async () => {
  await launch(seedWith());
  await startPayment('Supplies', '500');
  await hardwareKey('down');
  await input('Amount, line 2');
  await hardwareKey('up');
  await hardwareKey('previousCell');
  expect(system.focusMoves).toEqual([]);
  for (let presses = 0; presses < 12 && !system.focusMoves.length; presses++) {
    await hardwareKey('previousCell');
  }
  expect(system.focusMoves).toEqual([false]);

  await press('Slip actions');
  await hardwareKey('save');
  await screen.findByLabelText('Close');
  await (Platform.OS === 'android' ? androidBack() : hardwareKey('escape'));
  expect(screen.queryByLabelText('Close')).toBeNull();
  await gone('Payment slip No. 1 saved.');
  await hardwareKey('save');
  await shown('Payment slip No. 1 saved.');
});

test('Discard closes a form dialog and its question together, and the screen still answers', async () => {
  await launch(seedWith());
  await press('Settings');
  await press(/^喫茶みどり/);
  await fill('Business name', 'Another');
  await press('Cancel');
  await press('Discard');
  await press(/^喫茶みどり/);
  await fill('Business name', 'みどり商店');
  await enter('Business name');
  await waitFor(() =>
    expect(screen.getAllByText('みどり商店').at(-1)).toBeOnTheScreen(),
  );
});
