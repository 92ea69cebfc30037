import { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { UnitsButton } from '../../components/form/UnitsButton';
import { Tabs } from '../../components/Tabs';
import { Form } from '../../state/forms/define/form';
import { isEdited } from '../../state/forms/job/job';
import { PANELS } from '../../state/panels';
import { SETTING_OPTIONS } from '../../state/settings';
import { database, useSettings, useStrings } from '../../state/stores/data';
import { showTab, useJob } from '../../state/stores/jobs';
import { jobToSave } from '../../state/stores/saving';
import { PanelId } from '../../state/strings/catalogue';
import { Page } from '../Page';
import { stack } from '../routes';
import { askToSave } from '../saving/askToSave';

interface Props {
  readonly panel: PanelId;
  /** The form that Save and Help are for. */
  readonly form: Form;
  /** A last tab that is not a form. */
  readonly extraTab?: {
    readonly id: string;
    readonly name: string;
    readonly chosen: boolean;
  };
  readonly children: ReactNode;
}

const usesAirUnits = ({ fields }: Form): boolean =>
  fields.some(({ measure }) => measure.converts);

/** A panel's header and tabs. A job that has been saved goes by its name. */
export function Panel({
  panel,
  form,
  extraTab,
  children,
}: Props): ReactElement {
  const strings = useStrings();
  const { airUnits } = useSettings();
  const name = useJob(form, job => job.name);
  const edited = useJob(form, isEdited);
  const tabs = [
    ...PANELS[panel].map(({ id, words }) => ({
      id,
      name: words[strings.language].name,
    })),
    ...(extraTab ? [extraTab] : []),
  ];
  return (
    <Page
      title={name || strings.panels[panel]}
      subtitle={edited ? strings.saved.edited : undefined}
      actions={[
        ...(usesAirUnits(form) ? SETTING_OPTIONS.airUnits : []).map(units => (
          <UnitsButton
            key={units}
            units={units}
            chosen={units === airUnits}
            onChoose={chosen => database.setSettings({ airUnits: chosen })}
          />
        )),
        <IconButton
          key="save"
          testID="panel-save"
          icon="bookmark-plus-outline"
          label={strings.saved.saveInputs}
          onPress={() =>
            askToSave(
              jobToSave(
                panel,
                form,
                extraTab?.chosen ? extraTab.id : undefined,
              ),
            )
          }
        />,
        <IconButton
          key="help"
          testID="panel-help"
          icon="help-circle-outline"
          label={strings.help.title}
          onPress={() => stack.navigate('Help', { topic: form.id, panel })}
        />,
      ]}
    >
      <Tabs
        tabs={tabs}
        chosen={extraTab?.chosen ? extraTab.id : form.id}
        onChoose={id => showTab(panel, id)}
      />
      {children}
    </Page>
  );
}
