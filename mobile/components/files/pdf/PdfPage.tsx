import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  number: number;
  /** The element that scrolls. */
  frame: HTMLElement;
  zoom: number;
  paper: string;
  label: string;
  onFailure: () => unknown;
}

/** iOS draws nothing on a canvas of more than 16 million pixels, and several pages are near at once. */
const MAX_PIXELS = 8_000_000;

/** Drawn only while it is on or near the screen, so that a long analysis fits a phone's memory. */
export function PdfPage({ pdf, number, frame, zoom, paper, label, onFailure }: PdfPageProps) {
  const sheet = useRef<HTMLDivElement>(null);
  const [isNear, setNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(Math.SQRT1_2);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear(entries.at(-1)?.isIntersecting ?? false), {
      root: frame,
      rootMargin: '100% 0px',
    });
    if (sheet.current) observer.observe(sheet.current);
    return () => observer.disconnect();
  }, [frame]);

  useEffect(() => {
    if (!isNear) return;
    const canvas = document.createElement('canvas');
    let task: RenderTask | undefined;
    let isWanted = true;

    async function draw() {
      const page = await pdf.getPage(number);
      if (!isWanted) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const sharp = (frame.clientWidth * zoom * window.devicePixelRatio) / width;
      const viewport = page.getViewport({ scale: Math.min(sharp, Math.sqrt(MAX_PIXELS / (width * height))) });
      setAspectRatio(width / height);
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      canvas.style.cssText = 'display: block; width: 100%';
      task = page.render({ canvas, viewport });
      await task.promise;
      page.cleanup();
      if (isWanted) sheet.current?.append(canvas);
    }

    draw().catch(() => isWanted && fail());
    return () => {
      isWanted = false;
      task?.cancel();
      canvas.remove();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [pdf, number, frame, zoom, isNear]);

  return (
    <div
      ref={sheet}
      role="img"
      aria-label={label}
      style={{ width: `${zoom * 100}%`, aspectRatio, marginBottom: 8, background: paper }}
    />
  );
}
