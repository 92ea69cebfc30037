import { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Job } from '../state/forms/job';
import { HistoryRecord, SavedRecord } from '../state/storage/rows';
import { unpack } from '../state/storage/storedQuantity';
import { sendToCalculator } from '../state/stores/calculator';
import { openInputs } from '../state/stores/jobs';
import { Routes } from './routes';

/** Inputs open in their panel, and a value goes to the calculator. */
export function reopen(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'replace' | 'popTo'>,
  record: HistoryRecord | SavedRecord,
  saved?: Job['saved'],
): void {
  if ('result' in record) {
    sendToCalculator(
      unpack(record.result),
      record.kind === 'calculation' ? record.tape : undefined,
    );
    navigation.popTo('Calculator');
    return;
  }
  const panel = openInputs(record, saved);
  if (panel) {
    navigation.replace('Panel', { panel });
  }
}
