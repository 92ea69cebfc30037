/** The PDF's pages, fonts and ruled tables. */
import { jsPDF } from 'jspdf';
import { autoTable, CellDef, RowInput, UserOptions } from 'jspdf-autotable';
import fonts from '../../../../../assets/pdfFonts.json';

// In points.
export const MARGIN = 48;
const ROW_HEIGHT = 14.4;
export const GAP = 11;
const FONT = 'Inter';
const STYLES = ['normal', 'bold'] as const;
export const GREY = 90;

const PART_BYTES = 100_000;

const PRINTABLE = new Set([...fonts.characters, '\n']);

/** A character that the font lacks becomes a question mark, and a mark that only joins or hides is left out. */
const printable = (text: string): string =>
  [
    ...text
      .normalize()
      .replace(/[^\S\n]/g, ' ')
      .replace(/[\p{M}\p{Cf}]/gu, ''),
  ]
    .map(character => (PRINTABLE.has(character) ? character : '?'))
    .join('');

export const cell = (
  text: string,
  styles?: CellDef['styles'],
  colSpan = 1,
): CellDef => ({
  content: printable(text),
  styles,
  colSpan,
});

/** Lays tables down the pages, one under another. */
export class Pages {
  readonly doc: jsPDF;
  readonly width: number;
  readonly bottom: number;
  y = MARGIN;

  constructor(format: 'letter' | 'a4') {
    this.doc = new jsPDF({
      unit: 'pt',
      format,
      putOnlyUsedFonts: true,
      floatPrecision: 3,
    });
    for (const style of STYLES) {
      this.doc.addFileToVFS(`${style}.ttf`, fonts[style]);
      this.doc.addFont(`${style}.ttf`, FONT, style);
    }
    const { pageSize } = this.doc.internal;
    this.width = pageSize.getWidth() - 2 * MARGIN;
    this.bottom = pageSize.getHeight() - MARGIN - GAP;
  }

  get count(): number {
    return this.doc.getNumberOfPages();
  }

  get rowsLeft(): number {
    return Math.floor((this.bottom - this.y) / ROW_HEIGHT);
  }

  turn(): void {
    // jsPDF lists a letter each time that it is printed, and goes through the whole list as it makes the file.
    for (const style of STYLES) {
      const font: { glyIdsUsed: number[] } = this.doc
        .setFont(FONT, style)
        .getFont().metadata;
      font.glyIdsUsed = [...new Set(font.glyIdsUsed)];
    }
    this.doc.addPage();
    this.y = MARGIN;
  }

  table({ styles, ...options }: UserOptions, gap = GAP): void {
    autoTable(this.doc, {
      theme: 'plain',
      startY: this.y,
      margin: {
        top: MARGIN,
        left: MARGIN,
        right: MARGIN,
        bottom: MARGIN + GAP,
      },
      rowPageBreak: 'avoid',
      styles: {
        font: FONT,
        fontSize: 9,
        textColor: 0,
        cellPadding: { vertical: 2, horizontal: 4 },
        ...styles,
      },
      didDrawPage: ({ cursor }) => {
        this.y = (cursor?.y ?? this.y) + gap;
      },
      ...options,
    });
  }

  /** One rule under each row is less to draw than a border on each cell. */
  ruled(
    head: CellDef[],
    body: RowInput[],
    options: UserOptions,
    gap = GAP,
  ): void {
    this.table(
      {
        head: [head],
        body,
        headStyles: { fillColor: 232 },
        ...options,
        didDrawCell: drawn => {
          const {
            section,
            column,
            cell: { y, height },
          } = drawn;
          if (column.index === head.length - 1) {
            this.doc
              .setDrawColor(section === 'head' ? 0 : 190)
              .setLineWidth(section === 'head' ? 0.75 : 0.4)
              .line(MARGIN, y + height, MARGIN + this.width, y + height);
          }
          options.didDrawCell?.(drawn);
        },
      },
      gap,
    );
  }

  /** Small words on a page that is already laid out, cut to one line. */
  note(
    page: number,
    text: string,
    x: number,
    y: number,
    align: 'left' | 'right',
    size = 8,
  ): void {
    const doc = this.doc
      .setPage(page)
      .setFont(FONT, 'normal')
      .setFontSize(size)
      .setTextColor(size > 8 ? 0 : GREY);
    const [line = ''] = doc.splitTextToSize(
      printable(text),
      0.8 * this.width,
    ) as string[];
    doc.text(line, x, y, { align });
  }

  /** The file, a part at a time. jsPDF gives it as text, with a character for each byte. */
  *bytes(): Generator<Uint8Array<ArrayBuffer>> {
    const text = this.doc.output();
    for (let start = 0; start < text.length; start += PART_BYTES) {
      const part = new Uint8Array(Math.min(PART_BYTES, text.length - start));
      for (let at = 0; at < part.length; at++) {
        part[at] = text.charCodeAt(start + at);
      }
      yield part;
    }
  }
}
