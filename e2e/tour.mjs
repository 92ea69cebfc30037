/** Walks through every kind of screen, and calls `stop` with a name at each. */
export const TRAVERSE = [
  ...['0.14', '0.16', '0.17', '0.16', '0.15', '0.17', '0.19', '0.2'],
  ...['0.18', '0.16', '0.15', '0.17', '0.18', '0.17', '0.16', '0.18'],
];

export async function tour({ page, tap, keys, pad, fill, find }, stop) {
  await tap('open-history');
  await stop('history-empty');
  await tap('back', 'open-saved');
  await stop('saved-empty');
  await tap('back');
  await keys('5 ft 3 in 1 / 2 + 2 ft 9 in 3 /');
  await stop('typing');
  await keys('4 = ( 12 ft 4 in 1 / 2 - 3 in ) div 7 =');
  await stop('calculator');
  await tap('save-result');
  await find('save-name').fill('Plenum A');
  await find('save-note').fill('Hanger spacing, second floor');
  await stop('naming');
  await tap('save-confirm');
  await keys('5 ft + 2 ft ft = fn');
  await find('notice').waitFor({ state: 'hidden' });
  await stop('error');
  await keys('clear');

  await tap('all-panels');
  await stop('panels');
  await tap('pick-fan');
  await stop('fan-empty');
  await tap('tab-traverse');
  await fill({ width: '24', height: '12', designCfm: '4000' });
  for (const reading of TRAVERSE) {
    await pad(`next ${reading}`);
  }
  await stop('traverse-typing');
  await tap('solve');
  await stop('traverse');
  await tap('carry');
  await pad('900 next 1.2 next 1.8');
  await tap('fold-motor');
  await pad('3');
  await stop('motor');
  await tap('fold-drive');
  await pad('4 in 1 / 2');
  await stop('drive');
  await tap('solve');
  await stop('fan');
  await find('chart').scrollIntoViewIfNeeded();
  await stop('chart');
  await find('clear-form').scrollIntoViewIfNeeded();
  await stop('fan-folds');
  await tap('field-rpm2');
  await stop('result');
  await tap('cancel', 'panel-save');
  await find('save-name').fill('AHU-2 supply');
  await tap('save-confirm', 'tab-velocity', 'air-units');
  await fill({ vp: '62' });
  await tap('fold-air');
  await pad('1600');
  await tap('solve');
  await find('notice').waitFor({ state: 'hidden' });
  await stop('velocity');

  await tap('air-units', 'back', 'open-offset');
  await pad('12 next 45 next 5 next 12');
  await tap('solve');
  await stop('offset-error');
  await pad('1 ft');
  await tap('solve');
  await stop('offset');
  await tap('panel-help');
  await stop('help');
  await tap('all-topics');
  await stop('topics');
  await tap('topic-inverseTrig');
  await stop('help-key');
  await tap('close', 'back', 'open-area-volume');
  await stop('box');
  await tap('back', 'open-rafter-stair', 'choice-roof-irregular');
  await pad('7 next 8 next next 14 ft 4 in');
  await tap('solve');
  await stop('rafter');

  await tap('back', 'open-history');
  await stop('history');
  await tap('back', 'open-saved');
  await stop('saved');
  await tap('saved-delete');
  await stop('confirm');
  await page.keyboard.press('Escape');
  await tap('back', 'open-settings');
  await stop('settings');
}
