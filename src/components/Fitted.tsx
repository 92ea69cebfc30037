import { memo, ReactElement } from 'react';
import { Platform, Text } from 'react-native';
import { emsOf } from '../state/format/textWidth';
import { textScale } from './platform/textScale';
import { declared, FLAT, useTheme } from './theme';
import { Words, WordsProps } from './Words';

/** Below this, text wraps and shrinks no further. */
const SMALLEST = 10;
/** Text in a fixed space grows only this far with the system's text size. */
const MOST_GROWTH = 1.25;

interface Props extends WordsProps {
  readonly children: string;
  readonly size: number;
  /** The room that it has, in dp. */
  readonly width: number;
}

export const grown = (size: number): number =>
  size * Math.min(textScale(), MOST_GROWTH);

const fit = (size: number, width: number, ems: number): number =>
  Math.floor(Math.max(SMALLEST, Math.min(grown(size), width / ems)));

/** One line that shrinks to its room. */
export const Fitted = memo(({ size, width, ...rest }: Props): ReactElement => {
  const fitted = fit(size, width, emsOf(rest.children));
  return <Words {...rest} size={fitted} allowFontScaling={false} />;
});

/** Splits a value's text into figures, at even places, and units. */
const UNITS = /( °[FC]| IN\/100 FT| [A-Z](?:[A-Z/ ]*[A-Z])?)/;

/** A browser centres small letters in a line of their own, which would lift the figures beside them. */
const WITHIN_LINE = { ...FLAT, ...Platform.select({ web: { lineHeight: 0 } }) };

const Unit = memo(
  (props: { readonly size: number; readonly text: string }): ReactElement => (
    <Text
      style={declared({
        ...WITHIN_LINE,
        color: useTheme().muted,
        fontSize: props.size,
      })}
    >
      {props.text}
    </Text>
  ),
);

/** A value, with its units smaller than its figures. */
export function Figure({
  children,
  size,
  width,
  ...rest
}: Props): ReactElement {
  const parts = children.split(UNITS);
  const unitShare = size > 30 ? 0.48 : 0.6;
  const ems = parts.reduce(
    (sum, part, index) => sum + emsOf(part) * (index % 2 ? unitShare : 1),
    0,
  );
  const fitted = fit(size, width, ems);
  return (
    <Words {...rest} size={fitted} allowFontScaling={false}>
      {parts.map((part, index) =>
        index % 2 ? (
          <Unit key={index} size={fitted * unitShare} text={part} />
        ) : (
          part
        ),
      )}
    </Words>
  );
}
