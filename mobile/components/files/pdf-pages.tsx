// On a phone this is only a web view: pdf.js is in the page that the view loads.
export { default as PdfPages } from './pdf/PdfDocument';

/** That page ships with the app, so there is nothing to fetch ahead. */
export const preparePdfPages = (): void => undefined;
