import { Piece } from '../../state/calculator/displayLines';
import { emsOf } from '../../state/format/textWidth';

/** The last `count` lines of the expression. A term breaks only if it is longer than a line. */
export function wrap(
  pieces: readonly Piece[],
  ems: number,
  count: number,
): Piece[][] {
  const lines: Piece[][] = [];
  let used = Infinity;
  for (const piece of [...pieces].reverse()) {
    const parts =
      emsOf(piece.text) > ems - 2
        ? (piece.text.match(/\S{1,12} ?/g) ?? [])
        : [piece.text];
    for (const [index, part] of [...parts].reverse().entries()) {
      const text = index === 0 ? `${part} ` : part;
      const width = emsOf(text);
      if (used + width > ems - 1 && lines.length === count) {
        lines[0]?.unshift({ text: '…', marked: false });
        return lines;
      }
      if (used + width > ems - 1) {
        lines.unshift([]);
        used = 0;
      }
      lines[0]?.unshift({ ...piece, text });
      used += width;
    }
  }
  return lines;
}
