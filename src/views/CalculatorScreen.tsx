import { ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Display } from '../components/Display';
import { Keypad } from '../components/Keypad';
import { PanelButtons } from '../components/PanelButtons';
import { useAnnouncement } from '../components/useAnnouncement';
import { displayLines } from '../state/calculator/displayLines';
import { Key } from '../state/calculator/keys';
import { topicOfKey } from '../state/help/topics';
import { PanelId, PANELS } from '../state/panels/panels';
import { pressKey, useCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import { saveDisplay } from '../state/stores/saving';
import { deferred } from './deferred';
import { Page } from './Page';
import { ScreenProps } from './routes';

import { useKeyboard } from './useKeyboard';

const LongPress = deferred('LongPress');
const PanelsDialog = deferred('PanelsDialog');
const SaveDialog = deferred('SaveDialog');

const LINKS = [
  { id: 'history', route: 'History', icon: 'history' },
  { id: 'saved', route: 'Saved', icon: 'bookmark-outline' },
  { id: 'settings', route: 'Settings', icon: 'cog-outline' },
] as const;

/** The only part of the screen that an ordinary key press redraws. */
function LiveDisplay(): ReactElement {
  const lines = displayLines(useCalculator(), useSettings(), useStrings());
  useAnnouncement(lines.phase === 'editing' ? '' : lines.spoken);
  return <Display lines={lines} onSave={saveDisplay} />;
}

function LiveKeypad(props: {
  readonly onKey: (key: Key) => void;
}): ReactElement {
  const shifted = useCalculator(state => state.shifted);
  const awaiting = useCalculator(state => state.awaiting);
  return <Keypad shifted={shifted} awaiting={awaiting} onKey={props.onKey} />;
}

export function CalculatorScreen({
  navigation,
}: ScreenProps<'Calculator'>): ReactElement {
  const strings = useStrings();
  const { angleMode, fractionDenominator } = useSettings();
  const hasMemory = useCalculator(state => state.memory !== null);

  const [picking, setPicking] = useState(false);
  const showAll = useCallback(() => setPicking(true), []);

  const onKey = useCallback(
    (key: Key) => {
      const asked = pressKey(key);
      if (asked) {
        const topic = asked === 'help' ? undefined : topicOfKey(asked);
        navigation.navigate('Help', { topic });
      }
    },
    [navigation],
  );
  const openPanel = useCallback(
    (panel: PanelId) => {
      if (useCalculator.getState().awaiting === 'help') {
        pressKey('help');
        navigation.navigate('Help', { topic: PANELS[panel][0] });
      } else {
        navigation.navigate('Panel', { panel });
      }
    },
    [navigation],
  );
  useKeyboard(onKey);

  return (
    <Page
      exit="none"
      title={strings.appName}
      subtitle={`${angleMode.toUpperCase()} · 1/${fractionDenominator}${hasMemory ? ' · MEM' : ''}`}
      actions={LINKS.map(({ id, route, icon }) => (
        <IconButton
          key={id}
          testID={`open-${id}`}
          icon={icon}
          label={strings[id].title}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    >
      <View style={styles.display}>
        <LongPress onHold={saveDisplay}>
          <LiveDisplay />
        </LongPress>
      </View>
      <PanelButtons onOpen={openPanel} onShowAll={showAll} />
      <LiveKeypad onKey={onKey} />
      <SaveDialog />
      {picking && (
        <PanelsDialog onOpen={openPanel} onClose={() => setPicking(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ display: { flex: 2 } });
