/** Each kind of key: its version today, and how every released version is read. */
import * as v from 'valibot';
import { Format, upgradedBy, validBy } from './format';
import {
  history2,
  saved2,
  upgradeHistory2,
  upgradeSaved2,
  upgradeWork2,
  work2,
} from './format2';
import { HistoryRecord, historySchema, SavedRecord, savedSchema } from './rows';
import { quantitySchema, StoredQuantity } from './storedQuantity';
import { Work, workSchema } from './work';

export const HISTORY_ROW: Format<HistoryRecord> = {
  version: 3,
  readers: {
    2: upgradedBy(history2, upgradeHistory2),
    3: validBy(historySchema),
  },
};

export const SAVED_ROW: Format<SavedRecord> = {
  version: 3,
  readers: { 2: upgradedBy(saved2, upgradeSaved2), 3: validBy(savedSchema) },
};

export const WORK: Format<Work> = {
  version: 2,
  readers: { 1: upgradedBy(work2, upgradeWork2), 2: validBy(workSchema) },
};

export const MEMORY: Format<StoredQuantity | null> = {
  version: 1,
  readers: { 1: validBy(v.nullable(quantitySchema)) },
};

export const firmSchema = v.object({
  company: v.string(),
  technician: v.string(),
  instruments: v.string(),
});

/** Who measures, and with what. */
export type Firm = v.InferOutput<typeof firmSchema>;

export const FIRM: Format<Firm> = {
  version: 1,
  readers: { 1: validBy(firmSchema) },
};
