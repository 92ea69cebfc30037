import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Header, HeaderProps } from '../components/Header';
import { NoticeBar } from '../components/NoticeBar';
import { MAX_WIDTH, themed } from '../components/theme';
import { useStrings } from '../state/stores/data';

import { withdrawUndo } from '../state/stores/notices';

interface Props extends Omit<HeaderProps, 'leading'> {
  readonly exit?: 'back' | 'close' | 'none';
  readonly children: ReactNode;
}

/** The frame of every screen: one centred column inside the safe area. */
export function Page({
  exit = 'back',
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const { common } = useStrings();
  const navigation = useNavigation();
  const leading = exit !== 'none' && (
    <IconButton
      testID={exit}
      icon={exit === 'back' ? 'arrow-left' : 'close'}
      tone="ink"
      label={common[exit]}
      onPress={() => {
        withdrawUndo();
        navigation.goBack();
      }}
    />
  );
  return (
    <SafeAreaView style={styles.page}>
      <View role="main" style={styles.column}>
        <Header {...header} leading={leading} />
        {children}
        <Notices />
      </View>
    </SafeAreaView>
  );
}

/** Only the screen in front shows a notice, so that it is announced once. */
function Notices(): ReactNode {
  return useIsFocused() && <NoticeBar />;
}

const useStyles = themed(theme => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: theme.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH },
}));
