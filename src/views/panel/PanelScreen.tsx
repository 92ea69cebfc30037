import { ReactElement } from 'react';
import { PANELS } from '../../state/panels';
import { useWorkIsRead } from '../../state/stores/data';
import { useTab } from '../../state/stores/jobs';
import { FanPanel } from '../fan/FanPanel';
import { ScreenProps } from '../routes';
import { FormPane } from './FormPane';
import { Panel } from './Panel';

export function PanelScreen({
  route,
}: ScreenProps<'Panel'>): ReactElement | null {
  const { panel } = route.params;
  const tab = useTab(panel);
  const form = PANELS[panel].find(({ id }) => id === tab) ?? PANELS[panel][0];
  if (!useWorkIsRead()) {
    return null;
  }
  return panel === 'fan' ? (
    <FanPanel form={form} tab={tab} />
  ) : (
    <Panel panel={panel} form={form}>
      <FormPane key={form.id} panel={panel} form={form} />
    </Panel>
  );
}
