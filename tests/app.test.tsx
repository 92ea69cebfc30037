/** The app through React Native's own components and the phone's modules, which the browser tests never load. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import App from '../App';
import * as keyLooks from '../src/components/keyLooks';
import { splitKeys } from '../src/state/calculator/keys';
import { resetCalculator } from '../src/state/stores/calculator';
import { database } from '../src/state/stores/data';

jest.useFakeTimers();
jest.setTimeout(60_000);

/** A browser lets text outside a Text pass, and a phone crashes on it. */
const looseText = (node, inText = false) =>
  typeof node === 'string'
    ? inText
      ? []
      : [node]
    : (node.children ?? []).flatMap(child =>
        looseText(child, /Text/.test(node.type)),
      );

function tap(...ids) {
  for (const id of ids) {
    fireEvent.press(screen.getAllByTestId(id)[0], { timeStamp: 0 });
    expect([screen.toJSON()].flat().flatMap(node => looseText(node))).toEqual(
      [],
    );
  }
}
const keys = (text, pad = 'key') =>
  tap(...splitKeys(text).map(key => `${pad}-${key}`));

beforeEach(async () => {
  resetCalculator();
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(100));
});

test('a sum is shown, announced and ticked', () => {
  keys('5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =');
  expect(screen.getByTestId('display')).toHaveTextContent('8 FT 1-1/4 IN');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '8 feet 1 and 1/4 inches',
  );
  expect(trigger).toHaveBeenCalledTimes(16);
});

test('a key press redraws the display and no key', () => {
  const drawn = jest.spyOn(keyLooks, 'spokenName');
  keys('12 ft + 3 in =');
  expect(screen.getByTestId('display')).toHaveTextContent('12 FT 3 IN');
  expect(drawn).not.toHaveBeenCalled();
  keys('fn');
  expect(drawn).toHaveBeenCalled();
});

test('a touch counts once, though it also ends in a press', () => {
  const seven = screen.getByTestId('key-7');
  fireEvent(seven, 'touchStart', { timeStamp: 10 });
  fireEvent.press(seven, { timeStamp: 90 });
  fireEvent(seven, 'touchEnd', { timeStamp: 90 });
  expect(screen.getByTestId('display')).toHaveTextContent('7');
});

test('a fan solves, draws its chart, and reaches History', () => {
  tap('open-fan');
  keys('2000 next 1000 next next 1 next next 1200', 'pad');
  tap('solve');
  expect(screen.getByTestId('field-bhp2')).toHaveTextContent('1.728 BHP');
  expect(
    screen.getByLabelText(/Chart of fan power.*New: 2400 cubic feet/),
  ).toBeTruthy();
  tap('back', 'open-history');
  expect(screen.getAllByTestId('history-row')[0]).toHaveTextContent(/2400 CFM/);
});

test('a traverse, Help, Saved and Settings all draw', () => {
  tap('open-fan', 'tab-traverse', 'field-readings-0');
  keys('0.25', 'pad');
  tap('solve', 'field-velocity');
  expect(screen.getByText('Send to calculator')).toBeTruthy();
  tap('cancel', 'panel-help', 'all-topics', 'topic-backspace', 'close', 'back');
  tap('open-saved', 'back', 'open-settings', 'setting-language-es');
  expect(screen.getByText('Ajustes')).toBeTruthy();
  tap('setting-language-system');
});

test('a crash stays in its screen, offers a way back, and loses nothing stored', () => {
  keys('6 * 7 =');
  tap('save-result');
  fireEvent.changeText(screen.getByTestId('save-name'), 'Plenum A');
  tap('save-confirm');
  const stored = database.saved.getState();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() =>
    database.history.setState([{ id: 'broken', createdAt: 'never' }], true),
  );
  tap('open-history');
  expect(screen.getByText('This screen ran into a problem')).toBeTruthy();
  tap('recover');
  quiet.mockRestore();
  expect(screen.getByTestId('display')).toHaveTextContent('42');
  expect(database.saved.getState()).toBe(stored);
  expect(stored).toHaveLength(1);
});
