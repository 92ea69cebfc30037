/** A sketch as it is drawn, in dp, with y downward. */
import { Point, Stroke } from '../define/shapes';

export interface Path {
  readonly points: readonly Point[];
  readonly style: Stroke['style'] | 'measure' | 'guide';
  /** It stands for the field being typed, or the main answer. */
  readonly strong: boolean;
}

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface Label extends Box {
  readonly lines: readonly string[];
  readonly size: number;
  readonly strong: boolean;
  /** Only its place says what it names, so it is left out sooner than moved. */
  readonly pinned?: boolean;
}

export interface Drawing {
  readonly width: number;
  readonly height: number;
  readonly paths: readonly Path[];
  readonly labels: readonly Label[];
  readonly toScale: boolean;
}

export function boxAround(points: readonly Point[]): Box {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    left,
    top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
}

export const cornersOf = ({ left, top, width, height }: Box): Point[] => [
  [left, top],
  [left + width, top + height],
];
