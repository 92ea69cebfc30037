/** The app without its screens: a user who works the stores, on a disk that outlives each start. */
import { splitKeys } from '../src/state/entry/entryKeys';
import { mockStorage } from './mockStorage';

/** Starts a new process. The test file must use fake timers. */
export async function startApp(disk = mockStorage()) {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('../src/state/storage/device', () => ({ deviceStorage: disk }));
  const app = Object.assign(
    {},
    ...[
      'stores/data',
      'stores/jobs',
      'stores/forms',
      'stores/fan',
      'stores/balance',
      'stores/rows',
      'stores/saving',
      'stores/reports',
      'stores/firm',
      'stores/backup',
      'stores/notices',
      'stores/calculator',
      'stores/tape',
      'storage/rows',
      'storage/storedSheet',
      'forms/sheet',
      'panels',
      'panels/fan/job/link',
      'panels/fan/job/steps',
      'panels/fan/job/rounds',
      'panels/fan/job/driveSetting',
      'panels/fan/report/report',
      'forms/edit/editor',
      'forms/job/job',
      'forms/job/solveJob',
      'forms/present/messages',
      'forms/present/names',
      'forms/present/view',
    ].map(name => require(`../src/state/${name}`)),
  );
  const { database, formById, currentSettings, currentStrings } = app;
  await database.load();
  await Promise.all([
    database.history.sync('open'),
    database.saved.sync('open'),
  ]);

  let form = formById('fanLaws');
  const view = () => app.viewOf(form, app.editorOf(form), currentSettings());
  const rowsOn = shelf => {
    const { values } = shelf.store.getState();
    return app
      .newestFirst(values.keys())
      .map(id => ({ id, ...values.get(id) }));
  };
  const chained =
    act =>
    (...given) => {
      act(...given);
      return user;
    };
  const solve = solver => {
    user.question = app.solveForm(app.panelOf(form), form, solver).question;
  };
  const tap = (id, row) =>
    app.edit(form, editor =>
      app.goTo(
        form,
        { ...editor, openFolds: [...editor.openFolds, id] },
        { id, row },
      ),
    );
  const pad = keys =>
    splitKeys(keys).forEach(key =>
      key === 'solve' ? solve() : app.pressPadKey(form, key),
    );

  const user = {
    app,
    disk,
    view,
    /** What the last Solve asked. */
    question: undefined,
    open: chained(id => {
      form = formById(id);
      app.showTab(app.panelOf(form), id);
    }),
    tap: chained(tap),
    pad: chained(pad),
    /** Taps each field or cell in turn and types over it, or picks a choice. */
    type: chained(script =>
      Object.entries(script).forEach(([id, given]) => {
        if (!form.fields.some(field => field.id === id)) {
          app.chooseOption(form, id, given);
          return;
        }
        [given].flat().forEach((keys, row) => {
          tap(id, Array.isArray(given) ? row : undefined);
          pad(keys || 'clear');
        });
      }),
    ),
    solve: chained(solve),
    /** Answers the question with what to leave out. */
    drop: chained((ids = user.question.ids) =>
      solve((job, _, settings) =>
        app.answerQuestion(job, form, user.question, ids, settings),
      ),
    ),
    newJob: chained(() => app.startNewJob(form)),
    set: chained(settings => database.setSettings(settings)),
    take: chained((id, isSameFan) => {
      app.takeIntoFanLaws(
        app.SOURCES.find(source => source.form.id === id),
        isSameFan,
      );
      form = formById('fanLaws');
    }),
    measureAgain: chained(() => {
      const setting = app.driveSettingOf(app.fanJob(), currentSettings());
      app.startMeasuringAgain(setting, setting?.options[0]?.input ?? null);
    }),
    reopen: chained(({ id, ...record }) => {
      form = formById(app.tabOf(app.openJob(id, record))) ?? form;
    }),
    undo: chained(() => app.useNotice.getState().notice.undo()),
    save: (name, id) =>
      app.save(app.jobToSave(app.panelOf(form), form), { name, note: '' }, id),
    async restart() {
      await database.flush();
      return (await startApp(disk)).open(form.id);
    },

    job: () => app.jobOf(form),
    notice: () => app.useNotice.getState().notice?.id,
    focus: () => view().focus?.place,
    typed: () =>
      Object.fromEntries(
        app
          .typedFigures(form, view().editor.sheet, currentSettings())
          .map(({ id, text }) => [id, text]),
      ),
    results() {
      const { results = [], columns = [] } = view().answers ?? {};
      return Object.fromEntries([
        ...[...results].map(([id, { text }]) => [id, text]),
        ...columns,
      ]);
    },
    messages() {
      const { answers, failure, editor } = view();
      const { submitted } = editor.solve ?? {};
      return failure
        ? [
            app.failureMessage(
              form,
              submitted,
              failure,
              currentSettings(),
              currentStrings(),
            ),
          ]
        : answers
          ? app.messagesOf(answers, submitted, currentStrings())
          : [];
    },
    notes: () => user.messages().map(({ id }) => id),
    history: () => rowsOn(database.history),
    saved: () => rowsOn(database.saved),
    report: item =>
      app.reportOf(
        item ? app.savedFan(item) : app.openFan(app.fanJob()),
        currentSettings(),
        currentStrings(),
      ),
  };
  return user;
}

/** A fan with every tab filled, a speed change and a second round. */
export function balanceWholeSystem(user, outlets = 3) {
  const each = figure =>
    Array.from({ length: outlets }, (_, row) => String(figure(row)));
  const design = Math.round(4500 / outlets);
  user
    .open('traverse')
    // 0.25 in. w.c. is 2002.5 FPM, and 4005 CFM in 2 sq ft.
    .type({
      width: '24',
      height: '12',
      designCfm: '4500',
      readings: Array(25).fill('.25'),
    })
    .solve()
    .take('traverse')
    .type({
      rpm1: '900',
      sp1: '1.2',
      motorHp: '5',
      ratedAmps: '7.6',
      amps1: '5.2',
      ampsB: '5.3',
      ampsC: '5.1',
    })
    .type({ sheave1: '4.6', fanSheave1: '8.6', centers: '22', section: 'B' })
    .solve()
    .open('outlets')
    .type({
      designs: each(() => design),
      readings: each(row => Math.round(design * (0.7 + 0.19 * (row % 3)))),
    })
    .solve()
    .open('unit')
    .type({
      inlet: '.25',
      afterFilter: '.45',
      fanInlet: '.95',
      fanOutlet: '.6',
    })
    .solve()
    .measureAgain()
    .open('traverse')
    .type({ readings: Array(25).fill('.3025') })
    .solve()
    .open('outlets')
    .type({ readings: each(() => Math.round(design * 0.98)) })
    .solve()
    .open('unit')
    .type({
      inlet: '.3',
      afterFilter: '.54',
      fanInlet: '1.15',
      fanOutlet: '.73',
    })
    .type({ returnTemp: '75', mixedTemp: '79', outsideTemp: '95' })
    .solve()
    .open('fanLaws')
    .type({ rpm1: '990', amps1: '6.9', centers: '22' })
    .solve();
  return user;
}
