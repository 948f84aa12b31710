import { buffer } from 'node:stream/consumers';
import { COLORS, STYLES, type TextStyle } from './style';

export interface Cell {
  text: string;
  /** Its start and its end, as shares of the line. */
  span: readonly [number, number];
  style?: TextStyle;
  align?: 'left' | 'right';
  link?: string;
}

const MARGINS = { top: 44, right: 48, bottom: 60, left: 48 };
const ROW_GAP = 3;
const SECTION_GAP = 13;
const PANEL_PADDING = 12;
/** A heading is never left at the foot of a page without a few lines under it. */
const HEADING_ROOM = 64;

const printable = (text: string) =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    // French groups digits with a space that Inter draws too thin to see.
    .replace(/\u202f/g, '\u00a0')
    .replace(/\n{3,}/g, '\n\n');

/** A4 pages that are filled from the top, row by row. */
export class Paper {
  private constructor(private readonly pdf: PDFKit.PDFDocument) {}

  /** The same content and `date` always give the same bytes. */
  static async open({ title, language, date }: { title: string; language: string; date: Date }): Promise<Paper> {
    const [{ default: PDFDocument }, { regular, bold }] = await Promise.all([import('pdfkit'), import('./fonts')]);
    const info = { Title: title, Creator: 'Fruit Wholesale', CreationDate: date };
    const pdf = new PDFDocument({
      size: 'A4',
      margins: MARGINS,
      bufferPages: true,
      displayTitle: true,
      lang: language,
      info,
    });
    return new Paper(pdf.registerFont('regular', regular).registerFont('bold', bold));
  }

  private get width(): number {
    return this.pdf.page.width - MARGINS.left - MARGINS.right;
  }

  private xAt(share: number): number {
    return MARGINS.left + share * this.width;
  }

  /** Selects the cell's font, and gives what pdfkit needs to measure or to print it. */
  private prepare({ span: [from, to], style = STYLES.body, align, link }: Cell): PDFKit.Mixins.TextOptions {
    this.pdf.font(style.font).fontSize(style.size).fillColor(style.color);
    return {
      width: (to - from) * this.width,
      align,
      link,
      underline: link !== undefined,
      lineGap: 1,
    };
  }

  private heightOf(cells: Cell[]): number {
    return Math.max(0, ...cells.map((cell) => this.pdf.heightOfString(printable(cell.text), this.prepare(cell))));
  }

  private print(cell: Cell, y: number): void {
    this.pdf.text(printable(cell.text), this.xAt(cell.span[0]), y, this.prepare(cell));
  }

  private makeRoom(height: number): void {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
  }

  space(points = SECTION_GAP): void {
    this.pdf.y += points;
  }

  /** Short texts side by side, never split between pages. */
  row(...cells: Cell[]): void {
    const height = this.heightOf(cells);
    this.makeRoom(height + ROW_GAP);
    const { y } = this.pdf;
    for (const cell of cells) this.print(cell, y);
    this.pdf.y = y + height + ROW_GAP;
  }

  /** A text of any length, which runs on over the next pages. */
  paragraph(cell: Cell): void {
    this.print(cell, this.pdf.y);
    this.space(ROW_GAP);
  }

  rule([from, to]: Cell['span'] = [0, 1]): void {
    const { y } = this.pdf;
    this.pdf.moveTo(this.xAt(from), y).lineTo(this.xAt(to), y).lineWidth(0.75).stroke(COLORS.rule);
  }

  /** Titles over a rule: one across the page, or one under each of `rules`. */
  heading(cells: Cell[], rules: Cell['span'][] = [[0, 1]]): void {
    this.space();
    this.makeRoom(HEADING_ROOM);
    this.row(...cells.map((cell) => ({ style: STYLES.heading, ...cell })));
    for (const span of rules) this.rule(span);
    this.space(6);
  }

  /** Rows on a tinted ground. */
  panel(rows: Cell[][]): void {
    const height = rows.reduce((sum, cells) => sum + this.heightOf(cells) + ROW_GAP, 2 * PANEL_PADDING - ROW_GAP);
    this.space();
    this.makeRoom(height);
    this.pdf.roundedRect(MARGINS.left, this.pdf.y, this.width, height, 6).fill(COLORS.panel);
    this.space(PANEL_PADDING);
    for (const cells of rows) this.row(...cells);
    this.space(PANEL_PADDING - ROW_GAP);
  }

  /** A pill at the right end of the row that comes next. */
  badge(text: string, { tint, text: color }: { tint: string; text: string }): void {
    const { y } = this.pdf;
    const options = this.prepare({ text, span: [0, 1], style: { ...STYLES.heading, color } });
    const width = this.pdf.widthOfString(text, options) + 24;
    this.pdf.roundedRect(this.xAt(1) - width, y + 2, width, 23, 11.5).fill(tint);
    this.pdf.fillColor(color).text(text, this.xAt(1) - width, y + 7, { ...options, width, align: 'center' });
    this.pdf.y = y;
  }

  /** Prints each page's footer, and gives the file. */
  close(footer: (page: number, pages: number) => Cell[]): Promise<Buffer> {
    const pages = this.pdf.bufferedPageRange().count;
    for (let index = 0; index < pages; index++) {
      this.pdf.switchToPage(index);
      // Text within the margin would start a new page.
      this.pdf.page.margins.bottom = 0;
      for (const cell of footer(index + 1, pages)) this.print(cell, this.pdf.page.height - 42);
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
