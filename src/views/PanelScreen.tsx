import { ReactElement } from 'react';
import { IconButton } from '../components/Button';
import { AirUnitsSwitch } from '../components/form/AirUnitsSwitch';
import { Tabs } from '../components/Tabs';
import { PANELS } from '../state/panels/panels';
import { FormId } from '../state/panels/form';
import { database, useSettings, useStrings } from '../state/stores/data';
import { editorOf, showTab, useTab } from '../state/stores/panels';
import { saveInputs } from '../state/stores/saving';
import { FormPane } from './FormPane';
import { Page } from './Page';
import { ScreenProps } from './routes';
import { SaveDialog } from './SaveDialog';

export function PanelScreen({
  navigation,
  route,
}: ScreenProps<'Panel'>): ReactElement {
  const { panel } = route.params;
  const strings = useStrings();
  const settings = useSettings();
  const form = useTab(panel);
  return (
    <Page
      title={strings.panels[panel]}
      actions={[
        panel === 'fan' && (
          <AirUnitsSwitch
            key="units"
            units={settings.airUnits}
            onChange={airUnits => database.setSettings({ airUnits })}
          />
        ),
        <IconButton
          key="save"
          testID="panel-save"
          icon="bookmark-plus-outline"
          label={strings.saved.saveInputs}
          onPress={() => saveInputs(form, editorOf(form).sheet)}
        />,
        <IconButton
          key="help"
          testID="panel-help"
          icon="help-circle-outline"
          label={strings.help.title}
          onPress={() => navigation.navigate('Help', { topic: form.id })}
        />,
      ]}
    >
      <Tabs<FormId>
        ids={PANELS[panel]}
        chosen={form.id}
        nameOf={id => strings.forms[id][0]}
        onChoose={id => showTab(panel, id)}
      />
      <FormPane
        key={form.id}
        form={form}
        onSent={() => navigation.popTo('Calculator')}
      />
      <SaveDialog />
    </Page>
  );
}
