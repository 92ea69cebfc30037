import { ReactElement } from 'react';
import { View } from 'react-native';
import { PANELS } from '../../state/panels';
import { useStrings } from '../../state/stores/data';
import { showTab } from '../../state/stores/jobs';
import { PANEL_IDS, PanelId } from '../../state/strings/catalogue';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { Icon } from '../Icon';
import { PANEL_ICONS } from '../keypad/PanelButtons';
import { RADIUS, themed } from '../theme';
import { Dialog, useDialogWidth } from './Dialog';

interface Props {
  readonly onOpen: (panel: PanelId) => void;
  readonly onClose: () => void;
}

/** Every panel with its forms, for a glove or a mouse that can't slide the row. */
export function PanelsDialog({ onOpen, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { calculator, panels, language } = useStrings();
  const width = Math.floor(useDialogWidth() / 3);
  const open = (panel: PanelId, form?: string) => (): void => {
    onClose();
    if (form) {
      showTab(panel, form);
    }
    onOpen(panel);
  };
  return (
    <Dialog title={calculator.panels} onCancel={onClose}>
      <View>
        {PANEL_IDS.map(panel => (
          <View key={panel} style={styles.panel}>
            <Tappable
              testID={`pick-${panel}`}
              label={panels[panel]}
              onPress={open(panel)}
              style={[styles.cell, { width }]}
            >
              <Icon name={PANEL_ICONS[panel]} size={20} tone="blue" />
              <Fitted bold size={13} width={width - 4} tone="blue">
                {panels[panel]}
              </Fitted>
            </Tappable>
            {PANELS[panel].map(
              ({
                id,
                words: {
                  [language]: { name },
                },
              }) => (
                <Tappable
                  key={id}
                  testID={`pick-${panel}-${id}`}
                  label={name}
                  onPress={open(panel, id)}
                  style={[styles.cell, { width }]}
                >
                  <View style={styles.form}>
                    <Fitted size={14} width={width - 8} style={styles.name}>
                      {name}
                    </Fitted>
                  </View>
                </Tappable>
              ),
            )}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = themed(theme => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 3,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  form: {
    position: 'absolute',
    inset: 2,
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.ground,
  },
  name: { textAlign: 'center' },
}));
