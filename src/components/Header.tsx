import { Children, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fitted } from './Fitted';
import { TOUCH, usePageWidth } from './theme';

const INSET = 14;

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  /** Icon buttons, or controls of about their size. */
  readonly actions?: ReactNode[];
}

export function Header(props: HeaderProps): ReactElement {
  const actions = Children.toArray(props.actions);
  const width =
    usePageWidth() -
    actions.length * (TOUCH + 4) -
    (props.leading ? TOUCH : INSET);
  return (
    <View style={styles.header}>
      {props.leading}
      <View style={[styles.titles, !props.leading && styles.inset]}>
        <Fitted
          role="heading"
          bold
          size={props.subtitle ? 16 : 19}
          width={width}
        >
          {props.title}
        </Fitted>
        {props.subtitle && (
          <Fitted testID="status" size={12} tone="muted" width={width}>
            {props.subtitle}
          </Fitted>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
  titles: { flex: 1 },
  inset: { paddingLeft: INSET },
});
