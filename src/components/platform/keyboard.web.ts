import { isKey, Key } from '../../state/calculator/keys';
import { isEntryKey } from '../../state/entry/entryKeys';
import type { KeyboardKey } from './keyboard';

const ALIASES: Partial<Record<string, KeyboardKey>> = {
  Enter: '=',
  Backspace: 'back',
  Escape: 'clear',
  Delete: 'clear',
  NumpadDivide: 'div',
  NumpadDecimal: '.',
  ',': ',',
  ':': 'div',
  "'": 'ft',
  '"': 'in',
  '?': 'help',
  '%': 'pct',
  d: 'div',
  x: '*',
  f: 'ft',
  i: 'in',
  v: 'conv',
  e: 'ee',
  n: 'neg',
  p: 'pi',
  q: 'sq',
  r: 'sqrt',
  c: 'cm',
  l: 'mm',
};

function keyOf(event: KeyboardEvent): KeyboardKey | undefined {
  const name = event.key.length === 1 ? event.key.toLowerCase() : event.key;
  return (
    ALIASES[event.code] ?? ALIASES[name] ?? (isKey(name) ? name : undefined)
  );
}

/** The first letter of each is its key, and the rest would be other keys: the n of 12in is ±. */
const UNIT_NAMES = ['inches', 'feet', 'cm', 'mm', 'meters', 'metres'];

const spellsUnit = (letters: string): boolean =>
  UNIT_NAMES.some(name => name.startsWith(letters));

const MOST_REMEMBERED = 50;

const isDigit = (key?: string): boolean => /^\d$/.test(key ?? '');

export function listenToKeyboard(
  onKey: (key: KeyboardKey) => void,
  tabKey?: Key,
): () => void {
  /** Since the last tap, less those that Backspace took back. */
  let typed: KeyboardKey[] = [];
  let spaceAfterDigit = false;
  /** As much of a unit's name as has just been typed. */
  let unit = '';
  /** Someone who tabs to a button means Enter to press it. */
  let tabbing = false;

  function onKeyDown(event: KeyboardEvent): void {
    const previous = typed[typed.length - 1];
    const inDialog = document.querySelector('[aria-modal]') !== null;
    const shortcut = event.metaKey || event.ctrlKey !== event.altKey;
    const tab = event.key === 'Tab';
    const endsValue = tab && !event.shiftKey && isEntryKey(previous ?? '');
    tabbing ||= tab;
    const activates = event.key === 'Enter' || event.key === ' ';
    const key = endsValue ? tabKey : keyOf(event);
    if (
      inDialog ||
      shortcut ||
      (tabbing && activates) ||
      event.key === 'Shift'
    ) {
      return;
    }
    const letter = event.key.toLowerCase();
    unit = [unit + letter, letter].find(spellsUnit) ?? '';
    if (unit === 'mm') {
      onKey('back');
      onKey('mm');
    }
    if (unit.length > 1 || !(key || activates)) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    tabbing = false;
    // The space in "1 3/16" is the Inch key. Dropped, it would make 13/16.
    if (spaceAfterDigit && isDigit(key)) {
      onKey('in');
    }
    spaceAfterDigit = !key && isDigit(previous);
    if (key) {
      typed =
        key === 'back'
          ? typed.slice(0, -1)
          : [...typed.slice(-MOST_REMEMBERED), key];
      onKey(key);
    }
  }

  function onPointerDown(): void {
    tabbing = false;
    spaceAfterDigit = false;
    unit = '';
    typed = [];
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener('keydown', onKeyDown, options);
  addEventListener('pointerdown', onPointerDown, options);
  return () => listening.abort();
}
