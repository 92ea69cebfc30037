import { ReactElement, useEffect } from 'react';
import { StyleProp, View, ViewStyle } from 'react-native';
import { useStrings } from '../state/stores/data';
import { dismissNotice, leaveNotice, useNotice } from '../state/stores/notices';
import { TextButton } from './Button';
import { grown } from './Fitted';
import { RADIUS, themed } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

export function NoticeBar({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  const strings = useStrings();
  const notice = useNotice(state => state.notice);
  const words = notice ? strings.notices[notice.id] : '';
  useAnnouncement(words, notice);
  useEffect(() => () => leaveNotice(notice), [notice]);
  if (!notice) {
    return null;
  }
  return (
    <View testID="notice" style={[styles.bar, style]}>
      <Words
        tone="ground"
        size={grown(14)}
        allowFontScaling={false}
        style={styles.words}
      >
        {words}
      </Words>
      {notice.undo && (
        <TextButton
          testID="undo"
          tone="blueWash"
          label={strings.common.undo}
          onPress={() => {
            dismissNotice();
            notice.undo?.();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: 4,
    borderRadius: RADIUS,
    backgroundColor: theme.ink,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
}));
