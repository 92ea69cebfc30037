import { memo, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PANEL_IDS, PanelId } from '../state/panels/panels';
import { useStrings } from '../state/stores/data';
import { IconName } from './Icon';
import { Pill } from './Pills';

const ICONS: Record<PanelId, IconName> = {
  fan: 'fan',
  offset: 'transit-connection-variant',
  sheetMetal: 'vector-radius',
  trig: 'angle-acute',
  areaVolume: 'cube-outline',
  rafterStair: 'stairs',
  slopeDrain: 'slope-downhill',
};

const dashed = (id: string): string =>
  id.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);

export const PanelButtons = memo(
  (props: { readonly onOpen: (panel: PanelId) => void }): ReactElement => {
    const strings = useStrings();
    return (
      <ScrollView
        horizontal
        role="navigation"
        aria-label={strings.calculator.panels}
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.buttons}
      >
        {PANEL_IDS.map(id => (
          <Pill
            key={id}
            testID={`open-${dashed(id)}`}
            label={strings.panels[id]}
            icon={ICONS[id]}
            filled={id === 'fan'}
            onPress={() => props.onOpen(id)}
          />
        ))}
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: 2 },
  buttons: { paddingHorizontal: 4 },
});
