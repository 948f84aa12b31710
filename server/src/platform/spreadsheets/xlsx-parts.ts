import type { Column } from './table';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DEFAULT_WIDTH = 14;

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const TEXTS_PATH = 'xl/sharedStrings.xml';

/** Positions among the `cellXfs` of STYLES. */
export const STYLE_OF = { number: 0, text: 1, money: 2, date: 3, dateTime: 4, header: 5 };

export const openRoot = (name: string, attributes = '') =>
  `${DECLARATION}<${name} xmlns="${SCHEMAS}/spreadsheetml/2006/main"${attributes}>`;

/** Excel reads `_x0041_` as an escape of its own, unless the first underscore is escaped in the same way. */
export const escapeText = (text: string) =>
  text.replace(/[&<>"\r]/g, (mark) => `&#${mark.charCodeAt(0)};`).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

// Built-in formats: 49 is text, 4 is #,##0.00, and 14 and 22 are the date and the time as the reader's computer writes them.
const formatStyles = [0, 49, 4, 14, 22].map(
  (format) => `<xf numFmtId="${format}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
);

const STYLES = [
  openRoot('styleSheet'),
  '<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>',
  '<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>',
  '<fill><patternFill patternType="solid"><fgColor rgb="FFD9EDF4"/></patternFill></fill></fills>',
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  `<cellXfs count="6">${formatStyles.join('')}`,
  '<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/></cellXfs>',
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
].join('');

function relationships(targets: Record<string, string>): string {
  const entries = Object.entries(targets).map(
    ([type, target], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

const PART_TYPES = {
  'xl/workbook.xml': 'sheet.main',
  [SHEET_PATH]: 'worksheet',
  'xl/styles.xml': 'styles',
  [TEXTS_PATH]: 'sharedStrings',
};

const CONTENT_TYPES = [
  `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
  '<Default Extension="xml" ContentType="application/xml"/>',
  ...Object.entries(PART_TYPES).map(
    ([path, type]) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  ),
  '</Types>',
].join('');

/** By path, all of a one-sheet workbook but its cells and their texts. */
export const fixedParts = (title: string): Record<string, string> => ({
  '[Content_Types].xml': CONTENT_TYPES,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/workbook.xml': `${openRoot('workbook', ` xmlns:r="${RELATIONS}"`)}<bookViews><workbookView/></bookViews><sheets><sheet name="${escapeText(title)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': relationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
    sharedStrings: 'sharedStrings.xml',
  }),
  'xl/styles.xml': STYLES,
});

/** Freezes the titles, and gives each column its format, so that a "10-12" typed into a new row stays text too. */
export function sheetStart<Row>(columns: Column<Row>[]): string {
  const widths = columns.map(({ kind, title, width = DEFAULT_WIDTH }, index) => {
    const characters = Math.max(width, title.length + 2);
    return `<col min="${index + 1}" max="${index + 1}" width="${characters}" style="${STYLE_OF[kind]}" customWidth="1"/>`;
  });
  const frozen = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  return `${openRoot('worksheet')}<sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`;
}
