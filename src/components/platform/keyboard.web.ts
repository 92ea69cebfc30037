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

const MOST_REMEMBERED = 50;

const isDigit = (key?: string): boolean => /^\d$/.test(key ?? '');

export function listenToKeyboard(
  onKey: (key: KeyboardKey) => void,
  tabKey?: Key,
): () => void {
  /** Since the last tap, less those that Backspace took back. */
  let typed: KeyboardKey[] = [];
  let spaceAfterDigit = false;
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
    if (inDialog || shortcut || (tabbing && activates) || !(key || activates)) {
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
    typed = [];
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener('keydown', onKeyDown, options);
  addEventListener('pointerdown', onPointerDown, options);
  return () => listening.abort();
}
