// On a phone this is only a web view: pdf.js is in the page that the view loads.
export { default as PdfPages } from './pdf/PdfDocument';
