import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

// pdfkit's own fonts lack letters such as Ł, ź and Ş. All documents share these two, since reading a font's tables
// takes longer than all the rest of a document.

function openInter(weight: string) {
  const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  // pdfkit takes an opened font, which its types do not say yet.
  return create(readFileSync(file)) as unknown as PDFKit.Mixins.PDFFontSource;
}

export const regular = openInter('400Regular');
export const bold = openInter('600SemiBold');
