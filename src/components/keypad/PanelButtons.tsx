import { memo, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../state/stores/data';
import { PANEL_IDS, PanelId } from '../../state/strings/catalogue';
import { IconButton } from '../Button';
import { IconName } from '../Icon';
import { Pill } from '../Pills';

export const PANEL_ICONS: Record<PanelId, IconName> = {
  fan: 'fan',
  offset: 'transit-connection-variant',
  sheetMetal: 'vector-radius',
  fittings: 'shape-outline',
  trig: 'angle-acute',
  areaVolume: 'cube-outline',
  rafterStair: 'stairs',
  slopeDrain: 'slope-downhill',
};

const dashed = (id: string): string =>
  id.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);

interface Props {
  readonly iconsOnly: boolean;
  readonly onOpen: (panel: PanelId) => void;
  readonly onShowAll: () => void;
}

export const PanelButtons = memo(
  ({ iconsOnly, onOpen, onShowAll }: Props): ReactElement => {
    const strings = useStrings();
    return (
      <View style={[styles.bar, !iconsOnly && styles.apart]}>
        <ScrollView
          horizontal
          role="navigation"
          aria-label={strings.calculator.panels}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.buttons}
        >
          {PANEL_IDS.map(id => {
            const button = {
              testID: `open-${dashed(id)}`,
              label: strings.panels[id],
              icon: PANEL_ICONS[id],
              onPress: () => onOpen(id),
            };
            return iconsOnly ? (
              <IconButton key={id} {...button} />
            ) : (
              <Pill key={id} {...button} filled={id === 'fan'} />
            );
          })}
        </ScrollView>
        <IconButton
          testID="all-panels"
          icon="view-grid-outline"
          label={strings.calculator.allPanels}
          onPress={onShowAll}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  apart: { marginTop: 2 },
  buttons: { paddingLeft: 4 },
});
