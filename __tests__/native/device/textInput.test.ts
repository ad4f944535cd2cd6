import {createTextInputControl} from '@/services/device/textInput';

jest.mock('react-native', () => ({
  codegenNativeCommands: () => ({
    setTextAndSelection: (input, ...args) => input.send(args),
  }),
}));

/**
 * Follows RCTTextInputComponentView.mm and ReactEditText.kt: commands and events
 * wait in queues, and a write that quotes an old event count is ignored.
 */
function nativeField() {
  const field = {text: '', start: 0, end: 0, eventCount: 0};
  const commands = [];
  const events = [];
  const view = {send: command => commands.push(command)} as never;
  const control = createTextInputControl(() => view);
  const cells = [''];
  const runCommands = () => {
    for (const [eventCount, text, start, end] of commands.splice(0)) {
      if (eventCount === field.eventCount) {
        Object.assign(field, {text, start, end});
      }
    }
  };
  const runScript = () => events.splice(0).forEach(event => event());
  return {
    field,
    cells,
    runCommands,
    runScript,
    key(key) {
      const text =
        field.text.slice(0, field.start) + key + field.text.slice(field.end);
      const eventCount = field.eventCount + 1;
      Object.assign(field, {
        text,
        eventCount,
        start: field.start + 1,
        end: field.start + 1,
      });
      events.push(() => {
        control.count(eventCount);
        cells[cells.length - 1] = control.read(text);
      });
    },
    /** Enter, which leads to a cell that holds this text. */
    enter(text, selected) {
      events.push(() => {
        cells.push(text);
        control.write(text, selected);
      });
    },
  };
}

/** s lets the script catch up, n the native side, and ⏎ is Enter. */
test.each([
  ['ab sn ⏎ sn 12 sn', '', ['ab', '12']],
  ['ab sn ⏎ 1 sn 2 sn', '', ['ab', '12']],
  ['ab ⏎ 123 sn sn', '', ['ab', '123']],
  ['ab ⏎ 1 s 2 sn 3 sn', '', ['ab', '123']],
  ['ab ⏎ 1 sn 2 sn', '3,300', ['ab', '12']],
  ['1 sn ⏎ sn 1 sn 2 sn', '', ['1', '12']],
  ['ab ⏎ 1 ⏎ 2 sn sn', '', ['ab', '1', '2']],
])(
  'no key goes astray in “%s” before a cell that holds “%s”',
  (steps, held, cells) => {
    const input = nativeField();
    for (const step of steps.replace(/ /g, '')) {
      if (step === 's') {
        input.runScript();
      } else if (step === 'n') {
        input.runCommands();
      } else if (step === '⏎') {
        input.enter(held, true);
      } else {
        input.key(step);
      }
    }
    expect(input.cells).toEqual(cells);
    expect(input.field.text).toBe(cells.at(-1));
  },
);
