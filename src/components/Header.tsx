import { Children, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { emsOf, inTwoLines } from '../state/format/textWidth';
import { Fitted } from './Fitted';
import { TOUCH, usePageWidth } from './theme';
import { Words } from './Words';

const INSET = 14;
const NARROW_TITLE = 56;
const SMALLEST_TITLE = 13;

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  /** Takes the title's room, and leaves it the least that it needs. */
  readonly middle?: ReactNode;
  /** Controls the size of an icon button. */
  readonly actions?: ReactNode[];
}

export function Header({
  title,
  subtitle,
  leading,
  middle,
  ...props
}: HeaderProps): ReactElement {
  const actions = Children.toArray(props.actions);
  const room =
    usePageWidth() - actions.length * TOUCH - (leading ? TOUCH : INSET) - 2;
  const width = middle ? NARROW_TITLE : room;
  return (
    <View style={styles.header}>
      {leading}
      <View
        style={
          middle ? styles.narrow : [styles.titles, !leading && styles.inset]
        }
      >
        {middle || emsOf(title) * SMALLEST_TITLE <= width ? (
          <Fitted role="heading" bold size={subtitle ? 16 : 19} width={width}>
            {title}
          </Fitted>
        ) : (
          <Words
            role="heading"
            aria-label={title}
            bold
            size={SMALLEST_TITLE}
            allowFontScaling={false}
            style={styles.twoLines}
          >
            {inTwoLines(title, width / SMALLEST_TITLE)}
          </Words>
        )}
        {subtitle && (
          <Fitted testID="status" size={12} tone="muted" width={width}>
            {subtitle}
          </Fitted>
        )}
      </View>
      {middle && <View style={styles.titles}>{middle}</View>}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
  titles: { flex: 1 },
  twoLines: { lineHeight: 16 },
  narrow: { width: NARROW_TITLE, marginLeft: 6 },
  inset: { paddingLeft: INSET },
});
