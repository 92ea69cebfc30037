import { ReactElement } from 'react';
import { View } from 'react-native';
import { PANEL_IDS, PanelId } from '../../state/strings/catalogue';
import { useStrings } from '../../state/stores/data';
import { Dialog } from './Dialog';
import { PANEL_ICONS } from '../keypad/PanelButtons';
import { Pill } from '../Pills';

interface Props {
  readonly onOpen: (panel: PanelId) => void;
  readonly onClose: () => void;
}

/** Every panel at once, for a glove or a mouse that can't slide the row. */
export function PanelsDialog({ onOpen, onClose }: Props): ReactElement {
  const { calculator, panels } = useStrings();
  return (
    <Dialog title={calculator.panels} onCancel={onClose}>
      <View>
        {PANEL_IDS.map(id => (
          <Pill
            key={id}
            testID={`pick-${id}`}
            label={panels[id]}
            icon={PANEL_ICONS[id]}
            filled={false}
            onPress={() => {
              onClose();
              onOpen(id);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
