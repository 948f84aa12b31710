'use dom';

import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Once loaded here, pdf.js runs its worker in this page. A web view on file:// cannot start a real one.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import { PdfPage } from './PdfPage';

/** On a phone these cross into a web view, so values are plain and functions are asynchronous. */
export interface PdfDocumentProps {
  zoom: number;
  pageWord: string;
  paper: string;
  readBase64: () => Promise<string>;
  onOpen: () => Promise<void>;
  onFailure: () => Promise<void>;
  dom?: DOMProps;
}

const FRAME: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

export default function PdfDocument({ zoom, pageWord, paper, readBase64, onOpen, onFailure }: PdfDocumentProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [frame, setFrame] = useState<HTMLDivElement | null>(null);

  const open = useEffectEvent(async () => {
    try {
      // The decoders in WebAssembly would have to be fetched; those in JavaScript work offline.
      const opened = await getDocument({ data: atob(await readBase64()), useWasm: false, isEvalSupported: false })
        .promise;
      setPdf(opened);
      void onOpen();
      return opened;
    } catch {
      void onFailure();
    }
  });

  useEffect(() => {
    const opening = open();
    return () => void opening.then((opened) => opened?.destroy());
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, []);

  const numbers = Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => index + 1);
  return (
    <div ref={setFrame} style={FRAME} tabIndex={0}>
      {pdf &&
        frame &&
        numbers.map((number) => (
          <PdfPage
            key={number}
            {...{ pdf, number, frame, zoom, paper, onFailure }}
            label={`${pageWord} ${number} / ${pdf.numPages}`}
          />
        ))}
    </div>
  );
}
