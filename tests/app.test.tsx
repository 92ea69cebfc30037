/** The app through React Native's own components and the phone's modules, which the browser tests never load. */
import { splitKeys } from '../src/state/entry/entryKeys';
import { mockStorage as newStorage } from './mockStorage';

jest.useFakeTimers();
jest.setTimeout(120_000);

let mockDisk;
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDisk,
}));

let native;
let library;
let app;

const wait = (ms = 100) => library.act(() => jest.advanceTimersByTimeAsync(ms));

/** Every keypad is measured as 500 dp square, at the top left of the screen. */
const PAD = 500;

/** Starts the app in a new process. Only the disk is left of the last. */
async function launch() {
  library?.cleanup();
  jest.clearAllTimers();
  jest.resetModules();
  native = require('react-native');
  library = require('@testing-library/react-native/pure');
  native.View.prototype.getBoundingClientRect = () => ({
    left: 0,
    top: 0,
    width: PAD,
    height: PAD,
  });
  const App = require('../App').default;
  app = library.render(<App />);
  await wait();
}

beforeEach(async () => {
  mockDisk = newStorage();
  await launch();
});

/** A browser lets text outside a Text pass, and a phone crashes on it. */
const looseText = (node, inText = false) =>
  typeof node === 'string'
    ? inText
      ? []
      : [node]
    : (node.children ?? []).flatMap(child =>
        looseText(child, /Text/.test(node.type)),
      );

const find = id => app.getAllByTestId(id).at(-1);
const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
const read = id => textOf(find(id));

function tap(...ids) {
  for (const id of ids) {
    library.fireEvent.press(find(id));
    expect([app.toJSON()].flat().flatMap(node => looseText(node))).toEqual([]);
  }
}
const keys = (text, pad = 'key') =>
  tap(...splitKeys(text).map(key => `${pad}-${key}`));
const changeState = state =>
  library.act(async () =>
    native.AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener(state),
    ),
  );

let clock = 0;

/** Each finger lands before the last lifts. Android sends all of it to the view that the first finger is on. */
function roll(first, ...ids) {
  const fingers = ids.map((id, identifier) => {
    const { left, top } = native.StyleSheet.flatten(find(id).props.style);
    return {
      identifier,
      pageX: (parseFloat(left) * PAD) / 100 + 20,
      pageY: (parseFloat(top) * PAD) / 100 + 20,
    };
  });
  const target = find(first);
  clock += 1000;
  const send = (name, finger, touches) =>
    library.fireEvent(target, name, {
      nativeEvent: {
        ...fingers[0],
        changedTouches: [finger],
        touches,
        timestamp: (clock += 30),
      },
    });
  fingers.forEach((finger, index) =>
    send('touchStart', finger, fingers.slice(0, index + 1)),
  );
  fingers.forEach((finger, index) => {
    if (index === fingers.length - 1 && ids[0] === first) {
      send('press', finger, []);
    }
    send('touchEnd', finger, fingers.slice(index + 1));
  });
}

test('a sum is shown and ticked, and the same answer is announced each time', () => {
  keys('5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =');
  expect(read('display')).toBe('8 FT 1-1/4 IN');
  expect(require('react-native-haptic-feedback').trigger).toHaveBeenCalledTimes(
    16,
  );
  keys('7 = sq sqrt store recall');
  const said =
    native.AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(said).toEqual([
    '8 feet 1 and 1/4 inches',
    '7',
    '49',
    '7',
    '7',
    'Stored',
    '7',
  ]);
});

test('a key press redraws the display and no key', () => {
  const drawn = jest.spyOn(
    require('../src/components/keypad/keyLooks'),
    'spokenName',
  );
  keys('12 ft + 3 in =');
  expect(read('display')).toBe('12 FT 3 IN');
  expect(drawn).not.toHaveBeenCalled();
  keys('fn');
  expect(drawn).toHaveBeenCalled();
});

test('at every keypad, each finger presses the key that it lands on', () => {
  roll('key-7', 'key-7', 'key-8', 'key-9');
  expect(read('display')).toBe('789');
  // A palm on the header takes the touches.
  roll('status', 'key-+', 'key-1');
  roll('key-=', 'key-=');
  expect(read('display')).toBe('790');

  tap('open-tape', 'tape-line-1');
  roll('pad-4', 'pad-4', 'pad-5');
  expect(read('tape-total')).toBe('834');

  tap('back', 'open-offset');
  roll('pad-1', 'pad-1', 'pad-2', 'pad-next');
  roll('pad-3', 'pad-3', 'pad-0', 'solve');
  expect(read('field-travel')).toBe('24 IN');
});

/** The system's Back swipe starts on a key, and then takes the touch away. */
function swipeBackFrom(id) {
  const { left, top } = native.StyleSheet.flatten(find(id).props.style);
  const finger = {
    identifier: 0,
    pageX: (parseFloat(left) * PAD) / 100 + 2,
    pageY: (parseFloat(top) * PAD) / 100 + 20,
  };
  const target = find(id);
  clock += 1000;
  for (const [name, touches] of [
    ['touchStart', [finger]],
    ['touchCancel', []],
  ]) {
    library.fireEvent(
      name === 'touchStart' ? target : app.getAllByRole('heading').at(-1),
      name,
      {
        nativeEvent: {
          ...finger,
          changedTouches: [finger],
          touches,
          timestamp: (clock += 30),
        },
      },
    );
  }
}

test.each([
  [
    'the calculator',
    () => keys('7 store clear 2 ft + 46'),
    () => keys('0 in = recall'),
  ],
  [
    'the tape',
    () => [keys('2 + 46 ='), tap('open-tape', 'tape-line-1'), keys('5', 'pad')],
    () => keys('0', 'pad'),
  ],
  [
    'a form',
    () => [keys('7 ='), tap('open-offset'), keys('4600', 'pad')],
    () => keys('back next 30', 'pad'),
  ],
  [
    'a table',
    () => [tap('open-fan', 'tab-outlets'), keys('4600 next 25', 'pad')],
    () => keys('0 next', 'pad'),
  ],
])(
  'on %s, a Back swipe over any key at the edge changes nothing',
  async (_, start, goOn) => {
    const screen = () =>
      [app.toJSON()].flat().map(function all(node) {
        return typeof node === 'string'
          ? node
          : (node.children ?? []).map(all).join('|');
      });
    start();
    goOn();
    const wanted = screen();
    mockDisk = newStorage();
    await launch();
    start();
    const before = screen();
    const pad = app.queryByTestId('pad') ?? find('keypad');
    const edge = library
      .within(pad)
      .getAllByRole('button')
      .filter(key => {
        const { left, width } = native.StyleSheet.flatten(key.props.style);
        return (
          parseFloat(left) === 0 || parseFloat(left) + parseFloat(width) > 99
        );
      });
    expect(edge.length).toBeGreaterThanOrEqual(7);
    for (const id of edge.map(key => key.props.testID)) {
      swipeBackFrom(id);
      expect([id, screen()]).toEqual([id, before]);
    }
    clock += 1000;
    goOn();
    expect(screen()).toEqual(wanted);
  },
);

test('an overloaded fan is announced, draws its chart, and reaches History once', async () => {
  tap('open-fan');
  keys('2000 next 1000 next next 1 next next 1200', 'pad');
  tap('fold-motor');
  keys('1.5', 'pad');
  tap('solve');
  expect(read('field-bhp2')).toBe('1.728 BHP');
  expect(
    native.AccessibilityInfo.announceForAccessibility,
  ).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Would overload.*115.2 percent/),
  );
  expect(
    app.getByLabelText(/Chart of fan power.*New: 2400 cubic feet/),
  ).toBeTruthy();
  tap('field-cfm1');
  keys('2000', 'pad');
  tap('solve', 'back', 'open-history');
  await wait();
  expect(app.getAllByTestId('history-row').map(textOf)).toEqual([
    expect.stringMatching('2400 CFM'),
  ]);
});

test('a kill loses nothing typed, once the app has left the foreground', async () => {
  keys('5 ft + 3 ft 2');
  tap('open-fan', 'tab-traverse');
  keys('24 next 12 next next .25 next .16 next .3', 'pad');
  await changeState('background');
  await launch();
  keys('back 4 =');
  expect(read('display')).toBe('8 FT 4 IN');
  tap('open-fan');
  expect([read('field-readings-1'), read('place')]).toEqual([
    '0.16',
    'Hole 1, 6 IN deep',
  ]);
  keys('.36', 'pad');
  tap('solve');
  expect(read('field-cfm')).toBe('4005 CFM');
});

test('"Saved" waits for the write, and the item is there after a kill, to share as a file', async () => {
  tap('open-fan', 'tab-traverse');
  keys('24 next 12 next next .25', 'pad');
  mockDisk.rejects.writes = true;
  tap('panel-save');
  expect(read('save-subject')).toMatch(
    /4005 CFM.*readings don't match the points/,
  );
  library.fireEvent.changeText(find('save-name'), '\u200B\u3164');
  tap('save-confirm');
  library.fireEvent.changeText(find('save-name'), 'Niño');
  tap('save-confirm');
  await wait();
  expect(read('notice')).toMatch('Could not save');
  mockDisk.rejects.writes = false;
  await wait(600);
  expect(read('notice')).toBe('Saved');
  await launch();
  tap('open-saved');
  await wait();
  expect(read('saved-row')).toMatch(/Niño.*Airflow 4005 CFM/);
  const { writeFile } = require('react-native-file-access').FileSystem;
  const share = jest.spyOn(native.Share, 'share').mockResolvedValue({});
  tap('share-fans', 'share-csv');
  await wait();
  expect([writeFile.mock.calls, share.mock.calls]).toEqual([
    [['/cache/Fan jobs.csv', expect.any(String), 'base64']],
    [[{ url: 'file:///cache/Fan%20jobs.csv' }]],
  ]);
  expect(Buffer.from(writeFile.mock.calls[0][1], 'base64').toString()).toMatch(
    /^\uFEFFName,.*\r\nNiño,/,
  );
  writeFile.mockRejectedValue(new Error('Disk full'));
  tap('share-fans', 'share-csv');
  await wait();
  expect(read('notice')).toMatch('Could not share');
});

test('on Android, a shared file keeps its ending, and each key that acts clicks', async () => {
  const { startFile } = require('../src/components/platform/shareFile.ts');
  const file = startFile('Niño.csv', 'text/csv');
  for (const part of ['ñ', 'a,b', Uint8Array.of(255, 0, 1), 'cd']) {
    file.append(part);
  }
  await file.share();
  expect(require('react-native-share').open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,w7FhLGL/AAFjZA=='],
      filenames: ['Niño.csv'],
      useInternalStorage: true,
    }),
  );
  const playTouchSound = jest.fn();
  jest
    .spyOn(native.TurboModuleRegistry, 'get')
    .mockReturnValueOnce({ playTouchSound });
  require('../src/components/platform/keyClick.ts').playKeyClick();
  expect(playTouchSound).toHaveBeenCalledTimes(1);
});

test("a change of the phone's language is seen on return", async () => {
  require('react-native-localize').findBestLanguageTag.mockReturnValue({
    languageTag: 'es',
  });
  await changeState('active');
  expect(read('key-clear')).toBe('Borrar');
});

test('no screen goes back on a swipe from anywhere, and every other screen draws', async () => {
  tap(
    'open-offset',
    'panel-help',
    'try-it',
    'working',
    'cancel',
    'field-travel',
  );
  expect(app.getByText('Send to calculator')).toBeTruthy();
  const screens = app.UNSAFE_root.findAll(node => node.type === 'RNSScreen');
  expect(
    new Set(screens.map(({ props }) => String(props.fullScreenSwipeEnabled))),
  ).toEqual(new Set(['false']));
  tap(
    'cancel',
    'panel-help',
    'all-topics',
    'topic-backspace',
    'close',
    'back',
    'open-fan',
    'tab-report',
    'back',
    'open-settings',
    'setting-language-es',
  );
  expect(app.getByText('Ajustes')).toBeTruthy();
});

test('a crash stays in its screen, offers a way back, and loses nothing', async () => {
  keys('6 * 7 =');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { database } = require('../src/state/stores/data');
  library.act(() =>
    database.history.store.setState({
      isOpen: true,
      values: new Map([
        ['broken', { kind: 'calculation', createdAt: 'never' }],
      ]),
    }),
  );
  tap('open-history');
  expect(app.getByText('This screen ran into a problem')).toBeTruthy();
  tap('recover');
  quiet.mockRestore();
  expect(read('display')).toBe('42');
});
