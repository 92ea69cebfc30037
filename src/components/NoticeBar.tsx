import { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../state/stores/data';
import { dismissNotice, useNotice } from '../state/stores/notices';
import { TextButton } from './Button';

import { GUTTER, RADIUS, themed, TOUCH } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

/** Floats under the header, clear of the keys, and lets taps through. */
export function NoticeBar(): ReactElement | null {
  const styles = useStyles();
  const strings = useStrings();
  const notice = useNotice(state => state.notice);
  const words = notice ? strings.notices[notice.id] : '';
  useAnnouncement(words);
  if (!notice) {
    return null;
  }
  return (
    <View testID="notice" style={styles.bar}>
      <View style={styles.words}>
        <Words tone="ground">{words}</Words>
      </View>
      {notice.undo && (
        <TextButton
          testID="undo"
          tone="blueWash"
          label={strings.common.undo}
          onPress={() => {
            notice.undo?.();
            dismissNotice();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  bar: {
    position: 'absolute',
    top: TOUCH,
    alignSelf: 'center',
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.ink,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: GUTTER,
    pointerEvents: 'none',
  },
}));
