import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfDocumentProps } from './pdf/PdfDocument';

const load = () => import('./pdf/PdfDocument');

/** Fetches pdf.js while there is a network, so that a downloaded file opens without one. */
export const preparePdfPages = (): void => void load().catch(() => undefined);

/** pdf.js is as large as the rest of the app, and loads on first use. */
export function PdfPages(props: PdfDocumentProps) {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof load>>>();
  const fail = useEffectEvent(props.onFailure);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  useEffect(() => void load().then(setLoaded, () => fail()), []);
  return loaded ? <loaded.default {...props} /> : null;
}
