import { lazy, useEffect } from 'react';
import type { PdfDocumentProps } from './pdf/PdfDocument';

/** Offline, pdf.js may be out of reach. */
function Unavailable({ onFailure }: PdfDocumentProps) {
  useEffect(() => void onFailure(), [onFailure]);
  return null;
}

export const PdfPages = lazy<React.ComponentType<PdfDocumentProps>>(() =>
  import('./pdf/PdfDocument').catch(() => ({ default: Unavailable })),
);
