import { hasExpired } from '@fruit/domain/certificates/rules';
import { fillIn } from '@fruit/domain/text';
import type { OrderFacts } from '../facts';
import type { Reader } from '../reader';
import { goodsDetails, priceDetails, type Detail } from './details';
import type { Cell, Paper } from './paper';
import { STYLES } from './style';
import { HALVES } from './summary';

const WHOLE = [0, 1] as const;

function detailCells(detail: Detail | undefined, [from, to]: Cell['span']): Cell[] {
  if (!detail) return [];
  const middle = from + 0.245;
  return [
    { text: detail[0], span: [from, middle], style: STYLES.label },
    { text: detail[1], span: [middle, to], align: 'right' },
  ];
}

export function printDetails(paper: Paper, facts: OrderFacts, reader: Reader): void {
  const { pdf } = reader.texts;
  const [left, right] = [HALVES.buyer, HALVES.supplier];
  const goods = goodsDetails(facts, reader);
  const prices = priceDetails(facts, reader);
  paper.heading(
    [
      { text: pdf.goods, span: left },
      { text: pdf.priceAndTerms, span: right },
    ],
    [left, right],
  );
  for (let line = 0; line < Math.max(goods.length, prices.length); line++) {
    paper.row(...detailCells(goods[line], left), ...detailCells(prices[line], right));
  }
}

export function printNotes(paper: Paper, { order, goods }: OrderFacts, { texts }: Reader): void {
  for (const [title, text] of [
    [texts.pdf.bidNote, goods.bidNote],
    [texts.fields.note, order.note],
  ] as const) {
    if (!text) continue;
    paper.heading([{ text: title, span: WHOLE }]);
    paper.paragraph({ text, span: WHOLE });
  }
}

/** Expiry is judged on the delivery date, so the page reads the same in any later year. */
export function printCertificates(paper: Paper, { order, goods }: OrderFacts, reader: Reader): void {
  const { pdf } = reader.texts;
  if (goods.certificates.length > 0) paper.heading([{ text: pdf.certificates, span: WHOLE }]);
  for (const certificate of goods.certificates) {
    const { type, title, expiresAt } = certificate;
    const expired = hasExpired(certificate, order.deliveryDate);
    const validity = expiresAt
      ? fillIn(expired ? pdf.expiredOn : pdf.validUntil, { date: reader.date(expiresAt) })
      : '';
    paper.row(
      { text: pdf.certificateTypes[type], span: [0, 0.23], style: STYLES.label },
      { text: title, span: [0.245, 0.68] },
      { text: validity, span: [0.7, 1], style: expired ? STYLES.warning : STYLES.label, align: 'right' },
    );
  }
}

export function printHistory(paper: Paper, { order, goods }: OrderFacts, reader: Reader): void {
  const { pdf, statuses } = reader.texts;
  paper.heading([{ text: pdf.history, span: WHOLE }]);
  for (const { status, at, byName, side, note } of order.history) {
    paper.row(
      { text: reader.moment(at), span: [0, 0.24], style: STYLES.label },
      { text: statuses[status], span: [0.245, 0.38], style: STYLES.strong },
      { text: `${byName}, ${goods[side].name}`, span: [0.39, 1] },
    );
    if (note) paper.paragraph({ text: note, span: [0.39, 1], style: STYLES.label });
  }
}
