import { crc32, deflateSync } from 'node:zlib';

/** A valid PDF with a black square on each page, padded to exactly `size` bytes if that is given. */
export function samplePdf({ size = 0, pages = 1 } = {}) {
  const drawing = '100 500 200 200 re f';
  const kids = Array.from({ length: pages }, (_, index) => `${index + 4} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${kids.join(' ')}] >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ...kids.map(() => '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> /Contents 3 0 R >>'),
  ];
  const tenDigits = (offset) => String(offset).padStart(10, '0');
  function build(padding) {
    let text = `%PDF-1.4\n${' '.repeat(padding)}`;
    let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    for (const [position, object] of objects.entries()) {
      index += `${tenDigits(text.length)} 00000 n \n`;
      text += `${position + 1} 0 obj\n${object}\nendobj\n`;
    }
    return `${text}${index}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${tenDigits(text.length)}\n%%EOF\n`;
  }
  return Buffer.from(build(Math.max(0, size - build(0).length)));
}

/** A grey PNG of 64 by 64 pixels. */
export function samplePng() {
  const chunk = (type, data) => {
    const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    framed.writeUInt32BE(data.length);
    framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
    return framed;
  };
  const row = Buffer.concat([Buffer.alloc(1), Buffer.alloc(64, 128)]);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.from([0, 0, 0, 64, 0, 0, 0, 64, 8, 0, 0, 0, 0])),
    chunk('IDAT', deflateSync(Buffer.concat(Array(64).fill(row)))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** The body of `POST /certificates`. */
export function certificateForm({ content = samplePdf(), name = 'scan.pdf', ...fields } = {}) {
  const form = new FormData();
  if (content) form.append('file', new Blob([content], { type: 'application/pdf' }), name);
  for (const [field, value] of Object.entries({ type: 'certificate', title: 'GLOBALG.A.P.', ...fields }))
    form.append(field, value);
  return form;
}
