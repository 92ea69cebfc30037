import { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Tabs } from '../../components/Tabs';
import { Form } from '../../state/forms/define/form';
import { PANELS } from '../../state/panels';
import { useStrings } from '../../state/stores/data';
import { showTab, useJob } from '../../state/stores/jobs';
import { inputsToSave } from '../../state/stores/saving';
import { PanelId } from '../../state/strings/catalogue';
import { askToSave } from '../askToSave';
import { Page } from '../Page';
import { stack } from '../routes';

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
  readonly actions?: ReactNode[];
  readonly children: ReactNode;
}

/** A panel's header and tabs. A job that has been saved goes by its name. */
export function Panel({
  panel,
  form,
  extraTab,
  actions = [],
  children,
}: Props): ReactElement {
  const strings = useStrings();
  const name = useJob(form, job => job.saved?.name);
  const tabs = [
    ...PANELS[panel].map(({ id, words }) => ({
      id,
      name: words[strings.language].name,
    })),
    ...(extraTab ? [extraTab] : []),
  ];
  return (
    <Page
      title={name ?? strings.panels[panel]}
      actions={[
        ...actions,
        <IconButton
          key="save"
          testID="panel-save"
          icon="bookmark-plus-outline"
          label={strings.saved.saveInputs}
          onPress={() => askToSave(inputsToSave(panel, form))}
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
