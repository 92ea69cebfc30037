import { ReactElement, ReactNode, useCallback, useMemo } from 'react';
import { Action, ButtonRow, MoreButtons } from '../../components/ButtonRow';
import { Dialog } from '../../components/dialogs/Dialog';
import { FormActions } from '../../components/form/actions';
import { BodyParts, FormBody } from '../../components/form/FormBody';
import { PlaceLine } from '../../components/form/PlaceLine';
import {
  RevealingScroll,
  useScrollToTop,
} from '../../components/form/RevealingScroll';
import { Working } from '../../components/form/Working';
import { KeyName } from '../../components/keypad/keyLooks';
import { formLayout } from '../../components/keypad/layouts';
import { useAnnouncement } from '../../components/useAnnouncement';
import { Form } from '../../state/forms/define/form';
import { PadKey } from '../../state/forms/edit/pad';
import { AnswerTexts } from '../../state/forms/present/answers';
import { inSpeech, Message } from '../../state/forms/present/messages';
import { placeName } from '../../state/forms/present/names';
import {
  differOnlyInCells,
  differOnlyInHand,
} from '../../state/forms/present/redraw';
import { answersAsText, listingsOf } from '../../state/forms/present/tables';
import { cellOf, FormView, viewOf } from '../../state/forms/present/view';
import { workingOf } from '../../state/forms/present/working';
import { useSettings, useStrings } from '../../state/stores/data';
import { pressPadKey, startNewJob } from '../../state/stores/forms';
import { useEditor } from '../../state/stores/jobs';
import { PanelId } from '../../state/strings/catalogue';
import { closeDialog, showDialog } from '../DialogScreen';
import { Notices } from '../Page';
import { afterUpdating } from '../saving/askToUpdate';
import { sendText } from '../sharing';
import { askAndSolve, AskStillUse } from './askAndSolve';
import { formActions } from './formActions';
import { FormDock } from './FormDock';
import { LiveSketch } from './LiveSketch';
import { useFormView } from './useFormView';
import { useReselectOnLeaving } from './useReselectOnLeaving';

/** A solved form's buttons: those under the thumb, and those at the end of what scrolls. */
export interface Buttons {
  readonly main: readonly Action[];
  readonly more: readonly Action[];
}

/** A plain form needs only the first two. The rest are for a job of several forms. */
export interface PaneProps extends BodyParts {
  readonly panel: PanelId;
  readonly form: Form;
  /** Leaves out the small sketch, for a form that needs the room. */
  readonly isLong?: boolean;
  /** About the job as a whole, above the form. */
  readonly banner?: ReactNode;
  readonly askStillUse?: AskStillUse;
  /** `working` is there once the form is solved. */
  readonly buttons?: (view: FormView, working: Action | null) => Buttons;
  readonly drawPlace?: (view: FormView, row: number) => ReactNode;
  /** In place of the whole body. */
  readonly drawAnswers?: (
    answers: AnswerTexts,
    messages: readonly Message[],
    actions: FormActions,
  ) => ReactNode;
}

function useButtons({ form, buttons }: PaneProps, view: FormView): Buttons {
  const strings = useStrings();
  const answers = view.answered ? view.answers : null;
  const working = answers && {
    testID: 'working',
    label: strings.form.working,
    onPress: () =>
      showDialog(
        <Dialog informs title={strings.form.working} onCancel={closeDialog}>
          <Working lines={workingOf(answers, strings)} />
        </Dialog>,
      ),
  };
  const newJob = {
    testID: 'new-job',
    label: strings.form.newJob,
    onPress: () => afterUpdating([form], () => startNewJob(form)),
  };
  const tables = answers && !buttons ? listingsOf(answers) : [];
  const shares = tables.slice(0, 1).map(({ id }) => ({
    testID: `share-${id}`,
    label: strings.common.share,
    onPress: () =>
      answers &&
      sendText(
        form.words[strings.language].name,
        answersAsText(answers, strings),
      ),
  }));
  return (
    buttons?.(view, working) ??
    (working
      ? { main: [working, ...shares, { ...newJob, filled: true }], more: [] }
      : { main: [], more: [newJob] })
  );
}

function LiveBody(props: PaneProps): ReactNode {
  const { form, drawAnswers, drawTable, afterAnswers } = props;
  const strings = useStrings();
  const { view, messages, docked } = useFormView(form);
  const { answers, answered, editor } = view;
  const actions = useMemo(() => formActions(form, strings), [form, strings]);
  useAnnouncement(inSpeech(messages, answers, strings), editor.solve);
  useScrollToTop(answered && editor.solve);
  return drawAnswers && answered && answers ? (
    drawAnswers(answers, messages, actions)
  ) : (
    <FormBody
      view={view}
      actions={actions}
      messages={messages.filter(message => message !== docked)}
      drawTable={drawTable}
      afterAnswers={afterAnswers}
    />
  );
}

/** Apart from the body, since a table's first digit brings a button to clear it. */
function LiveMore(props: PaneProps): ReactElement {
  const { form } = props;
  const view = viewOf(form, useEditor(form, differOnlyInCells), useSettings());
  return <MoreButtons actions={useButtons(props, view).more} />;
}

/** The cell being typed, whose table's headings may have scrolled away. */
function LivePlace({ form, drawPlace }: PaneProps): ReactNode {
  const strings = useStrings();
  const view = viewOf(form, useEditor(form, differOnlyInHand), useSettings());
  const { focus, editor } = view;
  const row = focus?.place.row;
  return (
    focus &&
    row !== undefined &&
    (drawPlace?.(view, row) ?? (
      <PlaceLine
        place={placeName(form, editor.sheet, focus.place, strings)}
        tally={cellOf(view, focus.field, row).unit}
        warning=""
      />
    ))
  );
}

function LiveFoot(props: PaneProps): ReactElement {
  const { panel, form, askStillUse } = props;
  const { view, docked } = useFormView(form);
  const { main } = useButtons(props, view);
  const onKey = useCallback(
    (key: KeyName) =>
      key === 'solve'
        ? askAndSolve(panel, form, askStillUse)
        : pressPadKey(form, key as PadKey),
    [panel, form, askStillUse],
  );
  if (view.answered) {
    return <ButtonRow actions={main} />;
  }
  const { focus } = view;
  return (
    <FormDock
      layout={formLayout(focus?.field.measure.kind ?? 'none')}
      message={docked}
      onKey={onKey}
    >
      {focus?.field.table && <LivePlace {...props} />}
    </FormDock>
  );
}

/** One tab of a panel: the form above its keypad, or its answers above what to do next. A key redraws only the live parts. */
export function FormPane(props: PaneProps): ReactElement {
  const { form, banner, isLong } = props;
  useReselectOnLeaving(form);
  return (
    <>
      {!isLong && <LiveSketch form={form} />}
      <RevealingScroll>
        {banner}
        <LiveBody {...props} />
        <LiveMore {...props} />
      </RevealingScroll>
      <Notices />
      <LiveFoot {...props} />
    </>
  );
}
