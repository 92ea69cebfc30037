/** Which of a report's tables are shown, and how a wide one is divided. */
import { Report } from './report';
import { Section } from './sections';

/** Without its blank rows and columns. A grid keeps a column for each depth. */
function trimmed(section: Section): Section {
  const rows = section.rows.filter(({ figures }) => figures.some(Boolean));
  const isUsed = (_: unknown, column: number): boolean =>
    section.isGrid === true || rows.some(({ figures }) => figures[column]);
  return {
    ...section,
    heads: section.heads.filter(isUsed),
    rows: rows.map(row => ({ ...row, figures: row.figures.filter(isUsed) })),
  };
}

/** A grid that is too wide goes on underneath. */
const split = (section: Section, most: number): Section[] =>
  Array.from({ length: Math.ceil(section.heads.length / most) }, (_, part) => {
    const own = <Cell>(cells: readonly Cell[]): Cell[] =>
      cells.slice(part * most, (part + 1) * most);
    return {
      ...section,
      heads: own(section.heads),
      rows: section.rows.map(row => ({ ...row, figures: own(row.figures) })),
    };
  });

/** The tables that have anything in them, in order, with no grid wider than `mostColumns`. */
export function sectionsOf(
  { figures, outlets, grids }: Report,
  mostColumns = Infinity,
): Section[] {
  const { fan, nameplate, drive, unit, traverse } = figures;
  return [fan, nameplate, drive, unit, outlets, traverse, ...grids]
    .map(trimmed)
    .filter(({ rows }) => rows.length > 0)
    .flatMap(section =>
      section.isGrid && section.heads.length > mostColumns
        ? split(
            section,
            Math.ceil(
              section.heads.length /
                Math.ceil(section.heads.length / mostColumns),
            ),
          )
        : section,
    );
}
