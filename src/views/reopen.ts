import { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { formById } from '../state/panels';
import { HistoryRecord, SavedRecord } from '../state/storage/rows';
import { unpack } from '../state/storage/storedQuantity';
import { sendToCalculator } from '../state/stores/calculator';
import { openJob } from '../state/stores/jobs';
import { savedItem } from '../state/stores/saving';
import { Routes } from './routes';
import { afterUpdating } from './saving/askToUpdate';

/** A job opens in its panel, and a value goes to the calculator. */
export function reopen(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'replace' | 'popTo'>,
  id: string,
  record: HistoryRecord | SavedRecord,
): void {
  if ('result' in record) {
    sendToCalculator(
      unpack(record.result),
      record.kind === 'calculation' ? record.tape : undefined,
    );
    navigation.popTo('Calculator');
    return;
  }
  const form = formById(record.form);
  afterUpdating(form ? [form] : [], () => {
    // The update may have been to this very item.
    const item = savedItem(id);
    const panel = openJob(id, item?.kind === 'inputs' ? item : record);
    if (panel) {
      navigation.replace('Panel', { panel });
    }
  });
}
