import { parse } from 'csv-parse/sync';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text and the links of a PDF as another program reads them, with every kind of space made one. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  const links = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
    links.push(...(await page.getAnnotations()).map(({ url }) => url));
  }
  await pdf.destroy();
  return { pages, text: pages.join(' '), links };
}

/** The rows of an exported CSV, by column title. */
export const readCsvRows = (bytes, delimiter = ',') => parse(bytes, { bom: true, columns: true, delimiter });
