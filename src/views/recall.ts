import { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { FormId } from '../state/panels/form';
import { Sheet } from '../state/panels/sheet';
import { StoredQuantity, unpack } from '../state/storage/storedQuantity';
import { sendToCalculator } from '../state/stores/calculator';
import { openInputs } from '../state/stores/panels';
import { Routes } from './routes';

type Recallable =
  | { readonly result: StoredQuantity }
  | { readonly functionKey: FormId; readonly values: Sheet };

/** A set of inputs opens in its panel, and a value goes to the calculator. */
export function recall(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'replace' | 'popTo'>,
  stored: Recallable,
): void {
  if ('values' in stored) {
    const panel = openInputs(stored.functionKey, stored.values);
    navigation.replace('Panel', { panel });
  } else {
    sendToCalculator(unpack(stored.result));
    navigation.popTo('Calculator');
  }
}
