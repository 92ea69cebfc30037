import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ReactElement, ReactNode } from 'react';
import { StyleProp, View, ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Header, HeaderProps } from '../components/Header';
import { TouchSurface } from '../components/keypad/TouchSurface';
import { NoticeBar } from '../components/NoticeBar';
import { MAX_WIDTH, themed } from '../components/theme';
import { useIsBehind, useStrings } from '../state/stores/data';

interface Props extends Omit<HeaderProps, 'leading'> {
  readonly exit?: 'back' | 'close' | 'none';
  readonly children: ReactNode;
}

/** The frame of every screen: one centred column inside the safe area. */
export function Page({
  exit = 'back',
  children,
  subtitle,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const { common, lists } = useStrings();
  const navigation = useNavigation();
  const isBehind = useIsBehind();
  const leading = exit !== 'none' && (
    <IconButton
      testID={exit}
      icon={exit === 'back' ? 'arrow-left' : 'close'}
      tone="ink"
      label={common[exit]}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <TouchSurface style={styles.surface}>
      <SafeAreaView style={styles.page}>
        <View role="main" style={styles.column}>
          <Header
            {...header}
            leading={leading}
            subtitle={
              [subtitle, isBehind && lists.unsaved]
                .filter(Boolean)
                .join(' · ') || undefined
            }
          />
          {children}
        </View>
      </SafeAreaView>
    </TouchSurface>
  );
}

/**
 * Each screen puts this under what scrolls, where it covers nothing and moves no key.
 * Only the screen in front shows a notice, so that it is announced once.
 */
export function Notices({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactNode {
  return useIsFocused() && <NoticeBar style={style} />;
}

const useStyles = themed(theme => ({
  surface: { flex: 1 },
  page: { flex: 1, alignItems: 'center', backgroundColor: theme.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH },
}));
