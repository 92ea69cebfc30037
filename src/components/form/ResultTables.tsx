import { memo, ReactElement, useCallback, useMemo } from 'react';
import { AnswerTexts } from '../../state/forms/present/answers';
import { resultTablesOf } from '../../state/forms/present/tables';
import { useStrings } from '../../state/stores/data';
import { lightRow, useLitRow } from '../../state/stores/litRow';
import { ResultTable } from './ResultTable';
import { useReach } from './useNearLines';

/** The first frame has the rows that can be in view. */
const FIRST_ROWS = 5;

/** A solved form's tables. Where it has a pattern, a tap on a row lights its line. */
export const ResultTables = memo(
  ({ answers }: { readonly answers: AnswerTexts }): (ReactElement | null)[] => {
    const strings = useStrings();
    const tables = useMemo(
      () => resultTablesOf(answers, strings),
      [answers, strings],
    );
    const lit = useLitRow(answers);
    const light = useCallback(
      (row: string) => lightRow(answers, row),
      [answers],
    );
    const sizes = tables.map(({ heads, rows }) =>
      heads.length > 1 ? rows.length : 1,
    );
    const before = (end: number): number =>
      sizes.slice(0, end).reduce((sum, size) => sum + size, 0);
    const drawn = useReach(before(tables.length), FIRST_ROWS);
    return tables.map((table, index) =>
      drawn > before(index) ? (
        <ResultTable
          key={table.id}
          table={table}
          most={drawn - before(index)}
          lit={lit}
          onLight={answers.solution.form.pattern && light}
        />
      ) : null,
    );
  },
);
