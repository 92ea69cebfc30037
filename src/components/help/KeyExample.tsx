import { ReactElement } from 'react';
import { View } from 'react-native';
import { exampleKeys, KEY_TOPICS, KeyTopicId } from '../../state/help/topics';
import { useStrings } from '../../state/stores/data';
import { Icon } from '../Icon';
import { faceOf } from '../keypad/keyLooks';
import { themed } from '../theme';
import { Words } from '../Words';

export function KeyExample({ id }: { readonly id: KeyTopicId }): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <>
      <View style={styles.keys}>
        {exampleKeys(id).map((key, index) => (
          <View key={index} style={styles.key}>
            {key === 'back' ? (
              <Icon name="backspace-outline" size={18} />
            ) : (
              <Words bold>{faceOf(key, strings)}</Words>
            )}
          </View>
        ))}
      </View>
      <Words bold size={22} tone="blue">
        {KEY_TOPICS[id].shows}
      </Words>
    </>
  );
}

const useStyles = themed(theme => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  key: {
    justifyContent: 'center',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 6,
    backgroundColor: theme.key,
  },
}));
