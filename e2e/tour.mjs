/** Walks through every kind of screen, and calls `stop` with a name at each. */

/** Their roots average 0.4, which is 1602 FPM. */
export const READINGS = [...Array(8).fill(['.09', '.16', '.25']).flat(), '.16'];

async function calculator({ page, tap, keys, pad, find }, stop) {
  await tap('open-history');
  await stop('history-empty');
  await tap('back', 'open-saved');
  await stop('saved-empty');
  await tap('back');
  await keys('5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =');
  await page.keyboard.type("12'4 1/2+8'7 3/4+4x3'2 1/8-1 3/");
  await stop('typing');
  await keys('8 =');
  await stop('calculator');
  await tap('open-tape');
  await stop('tape');
  await tap('tape-line-1');
  await stop('tape-line');
  await pad('8');
  await tap('pad-done');
  await stop('tape-error');
  await tap('tape-line-1', 'tape-remove', 'back', 'save-result');
  await find('save-name').fill('Plenum A');
  await find('save-note').fill('Hanger spacing');
  await stop('naming');
  await find('save-note').press('Escape');
  await stop('save-typed');
  await tap('save-confirm');
  await stop('notice');
  await keys('5 ft + 2 ft ft = fn');
  await find('notice').waitFor({ state: 'hidden' });
  await stop('error');
  await keys('clear');
  await stop('cleared');
}

async function fan({ page, tap, pad, fill, find }, stop) {
  const readings = list => page.keyboard.type(list.join('+'));
  await tap('all-panels');
  await stop('panels');
  await tap('pick-fan');
  await stop('fan-empty');
  await tap('tab-report');
  await stop('report-empty');
  await tap('tab-traverse');
  await pad('24 next 16 next 4600');
  await stop('duct');
  await pad('next');
  await readings([...READINGS.slice(0, 7), '1.8', ...READINGS.slice(8, 13)]);
  await stop('traverse');
  await fill({ 'readings-7': '.16' });
  await tap('field-readings-13');
  await readings(READINGS.slice(13));
  await tap('solve');
  await stop('traverse-solved');
  await tap('carry');
  await pad('900 next 1.2');
  await tap('fold-motor');
  await pad('5 next 7.6 next 5.2 next 5.3 next 5.1');
  await stop('motor');
  await tap('fold-more');
  await stop('nameplate');
  await tap('fold-drive');
  await pad('4.6 next 8.6 next 22');
  await tap('choice-section-B');
  await pad('.2');
  await stop('drive');
  await tap('solve');
  await stop('fan');
  await find('chart').scrollIntoViewIfNeeded();
  await stop('chart');
  await find('new-fan').scrollIntoViewIfNeeded();
  await stop('fan-folds');
  await tap('working');
  await stop('working');
  await tap('cancel', 'field-sheave2');
  await stop('result');
  await tap('result-type');
  await pad('5.4');
  await tap('solve');
  await stop('overloaded');
  await tap('undo-replaced', 'field-sheave2', 'pad-clear', 'solve');
}

async function system({ page, tap, pad, find }, stop) {
  const column = list => page.keyboard.type(list.join('+'));
  await tap('tab-outlets');
  await stop('outlets-empty');
  await column([800, 600, 1200, '', 800]);
  await tap('field-tags-1');
  await find('row-name').fill('S-2');
  await stop('outlet-row');
  await tap('save-confirm', 'field-readings-0');
  await column([960, 430, 1130]);
  await stop('outlets-typing');
  await tap('pad-next');
  await column([1010, 742]);
  await tap('solve');
  await stop('outlets');
  await tap('balance');
  await stop('balance');
  await pad('455');
  await tap('pad-done');
  await stop('balance-key');
  await tap('balance-stop', 'tab-unit');
  await pad('.25 next .45 next .95');
  await stop('unit-typing');
  await pad('next .6');
  await tap('fold-outside');
  await pad('75 next 79 next 95');
  await tap('solve');
  await stop('unit');
  await tap('tab-outlets', 'read-again');
  await stop('was-change-made');
  await tap('change-made');
  await stop('measure-again');
  await tap('set-planned');
  await column([805, 590, 1210, 1190, 800]);
  await tap('solve');
  await stop('balanced');
  await tap('tab-traverse');
  await column(READINGS.map(() => '.185'));
  await tap('solve', 'carry');
  await pad('968 next 1.39');
  await tap('field-amps1');
  await pad('6.5');
  await tap('solve');
  await stop('as-left');
  await tap('panel-save');
  await find('save-name').fill('AHU-2 supply, second floor');
  await tap('save-confirm', 'tab-report', 'fold-details');
  await find('detail-project').fill('Lincoln School');
  await stop('details');
  await tap('save-confirm');
  await stop('report');
  await tap('new-fan');
  await stop('update');
  await tap('update-saved');
  await find('notice').waitFor({ state: 'hidden' });
  await pad('48 next 40 next next');
  await column(READINGS.slice(0, 10));
  await stop('seven-by-seven');
  await tap('choice-shape-round');
  await pad('20');
  await tap('fold-layout');
  await stop('round');
  await tap('tab-velocity', 'air-units-si', 'field-vp');
  await pad('62');
  await tap('fold-air');
  await pad('1600');
  await stop('air');
  await tap('solve');
  await stop('velocity');
  await tap('air-units-ip', 'back');
}

async function panels({ tap, pad }, stop) {
  const open = panel => tap('all-panels', `pick-${panel}`);
  await open('offset');
  await pad('20 next 45 next 3 next 8');
  await tap('solve');
  await stop('offset-error');
  await pad('13');
  await stop('offset-typing');
  await tap('solve');
  await stop('offset');
  await tap('field-offset');
  await pad('10 next 30');
  await tap('solve');
  await stop('still-use');
  await tap('drop-kept');
  await tap('panel-help');
  await stop('help');
  await tap('all-topics');
  await stop('topics');
  await tap('topic-inverseTrig');
  await stop('help-key');
  await tap('close', 'back');
  await open('areaVolume');
  await pad('12 next 10');
  await tap('solve');
  await stop('needs-more');
  await tap('back');
  await open('sheetMetal');
  await tap('tab-spacing');
  await pad('17 ft 5 in 3 / 8 next next 4');
  await tap('solve');
  await stop('spacing');
  await tap('back');
  await open('rafterStair');
  await tap('choice-roof-irregular');
  await pad('7 next 8 next next 14 ft 4 in');
  await tap('solve');
  await stop('rafter');
  await tap('back');
}

async function metal({ tap, pad, find }, stop) {
  const solve = async (form, keys) => {
    await tap(`tab-${form}`);
    await pad(keys);
    await stop(`${form}-typing`);
    await tap('solve');
    await stop(form);
  };
  await tap('all-panels', 'pick-sheetMetal-ductSize');
  await solve('ductSize', '1200 next .1');
  await find('field-heights-0').scrollIntoViewIfNeeded();
  await stop('duct-tables');
  await tap('back', 'all-panels', 'pick-fittings');
  await solve('elbow', '12 next 6 next next 2');
  await solve('transition', '24 next 12 next 16 next 8 next 18 next 2 next 0');
  await solve('reducer', '12 next 8 next 12 next 2');
  await solve('squareToRound', '18 next 14 next 10 next 12');
  await tap('row-lines-5');
  await stop('lit-row');
  await solve('goredElbow', '12 next 18');
  await solve('tee', '8 next 12 next 45');
  await tap('back');
}

async function lists({ page, tap }, stop) {
  await tap('open-history');
  await stop('history');
  await tap('history-delete');
  await stop('history-undo');
  await tap('back', 'open-saved');
  await stop('saved');
  await tap('share-fans');
  await stop('share-fans');
  await tap('cancel', 'saved-delete');
  await stop('confirm');
  await page.keyboard.press('Escape');
  await tap('back', 'open-settings');
  await stop('settings');
}

export const PARTS = { calculator, fan, system, panels, metal, lists };

export async function tour(user, stop) {
  for (const part of Object.values(PARTS)) {
    await part(user, stop);
  }
}
