/** History and Saved, as their screens read them. */
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { HistoryRecord, newestFirst } from '../storage/rows';
import { Shelf } from '../storage/shelf';
import { database } from './data';
import { notify } from './notices';

export interface Row<Record> {
  readonly id: string;
  readonly record: Record;
  readonly unsaved: boolean;
}

export interface List<Record> {
  readonly rows: readonly Row<Record>[];
  /** Until it is `read`, it may hold more than it shows. */
  readonly state: 'reading' | 'failing' | 'read';
}

/** Reads the list again each time its screen opens, since another browser tab may have changed it. */
export function useList<Record>(shelf: Shelf<Record>): List<Record> {
  const { values, unsaved, isOpen, isFailing } = useStore(shelf.store);
  useEffect(() => {
    shelf.sync('open');
  }, [shelf]);
  const rows = useMemo(
    () =>
      newestFirst(values.keys()).map(id => ({
        id,
        record: values.get(id) as Record,
        unsaved: unsaved.has(id),
      })),
    [values, unsaved],
  );
  return { rows, state: isOpen ? 'read' : isFailing ? 'failing' : 'reading' };
}

export function deleteHistoryRow(id: string, record: HistoryRecord): void {
  database.deleteHistory([id]);
  notify('rowsDeleted', () => database.restoreHistory(new Map([[id, record]])));
}
