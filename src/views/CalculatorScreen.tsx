import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Display, DisplayCard } from '../components/keypad/Display';
import { Revert } from '../components/keypad/fingers';
import { KeyName } from '../components/keypad/keyLooks';
import { Keypad } from '../components/keypad/Keypad';
import { CALCULATOR } from '../components/keypad/layouts';
import { PanelButtons } from '../components/keypad/PanelButtons';
import { usePageHeight } from '../components/theme';
import { useAnnouncement } from '../components/useAnnouncement';
import { displayLines } from '../state/calculator/displayLines';
import { Key } from '../state/calculator/keys';
import { topicOfKey } from '../state/help/topics';
import { pressKey, useCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import { PanelId } from '../state/strings/catalogue';
import { deferred, withDeferred } from './deferred';
import { closeDialog, showDialog } from './DialogScreen';
import { Notices, Page } from './Page';
import { ScreenProps, stack } from './routes';
import { useKeyboard } from './useKeyboard';

const LongPress = deferred('LongPress');

/** On a shorter page, the panels' buttons move into the header to leave the display its room. */
const ROOMY_HEIGHT = 560;

const LINKS = [
  { id: 'history', route: 'History', icon: 'history' },
  { id: 'saved', route: 'Saved', icon: 'bookmark-outline' },
  { id: 'settings', route: 'Settings', icon: 'cog-outline' },
] as const;

const saveDisplay = (): void => withDeferred(parts => parts.saveDisplay());

function onKey(key: KeyName): Revert {
  const revert = pressKey(key as Key);
  const { effect } = useCalculator.getState();
  if (effect?.type === 'help') {
    stack.navigate('Help', {
      topic: effect.key === 'help' ? undefined : topicOfKey(effect.key),
    });
  }
  return revert;
}

/** After Help, a tap on a panel's button or the tape explains it. */
function explains(params: { topic?: string; panel?: PanelId }): boolean {
  const isAsking = useCalculator.getState().awaiting === 'help';
  if (isAsking) {
    pressKey('help');
    stack.navigate('Help', params);
  }
  return isAsking;
}

const openPanel = (panel: PanelId): unknown =>
  explains({ panel }) || stack.navigate('Panel', { panel });

const showAll = (): void =>
  withDeferred(({ PanelsDialog }) =>
    showDialog(<PanelsDialog onOpen={openPanel} onClose={closeDialog} />),
  );

/** A long-press ends as a tap too, by when its dialog is in front. */
const openTape = (): unknown =>
  stack.getCurrentRoute()?.name === 'Calculator' &&
  (explains({ topic: 'tape' }) || stack.navigate('Tape'));

/** The only part of the screen that an ordinary key press redraws. */
function LiveDisplay({ compact }: { readonly compact: boolean }): ReactElement {
  const state = useCalculator();
  const lines = displayLines(state, useSettings(), useStrings());
  useAnnouncement(
    lines.phase === 'editing' ? '' : lines.spoken,
    state.calculation,
  );
  return (
    <Display
      lines={lines}
      compact={compact}
      onSave={saveDisplay}
      onOpenTape={openTape}
    />
  );
}

function LiveKeypad(): ReactElement {
  const shifted = useCalculator(state => state.shifted);
  const awaiting = useCalculator(state => state.awaiting);
  return (
    <Keypad
      layout={CALCULATOR}
      prefix="key"
      grows
      shifted={shifted}
      awaiting={awaiting}
      onKey={onKey}
    />
  );
}

export function CalculatorScreen({
  navigation,
}: ScreenProps<'Calculator'>): ReactElement {
  const strings = useStrings();
  const { angleMode, fractionDenominator } = useSettings();
  const hasMemory = useCalculator(state => state.memory !== null);
  const compact = usePageHeight() < ROOMY_HEIGHT;
  useKeyboard(onKey);
  const status = `${angleMode.toUpperCase()} · 1/${fractionDenominator}${hasMemory ? ' · MEM' : ''}`;
  const panels = (
    <PanelButtons iconsOnly={compact} onOpen={openPanel} onShowAll={showAll} />
  );
  return (
    <Page
      exit="none"
      {...(compact
        ? { title: status, middle: panels }
        : { title: strings.appName, subtitle: status })}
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
      <View style={[styles.display, compact && styles.compact]}>
        <LongPress onHold={saveDisplay}>
          <DisplayCard compact={compact} onOpenTape={openTape}>
            <LiveDisplay compact={compact} />
          </DisplayCard>
        </LongPress>
        <Notices style={styles.notice} />
      </View>
      {!compact && panels}
      <LiveKeypad />
    </Page>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
  compact: { marginBottom: 2 },
  // Over the oldest lines of the expression, and clear of the answer.
  notice: { position: 'absolute', top: 0, left: 6, right: 6, margin: 0 },
});
