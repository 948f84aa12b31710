import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Order } from '@fruit/domain/orders/schema';
import { fillIn } from '@fruit/domain/text';
import { factsOf } from '../facts';
import type { Reader } from '../reader';
import { Paper } from './paper';
import { printCertificates, printDetails, printHistory, printNotes } from './record';
import { STYLES } from './style';
import { printParties, printQuantities, printTitle, printTotal } from './summary';

const SECTIONS = [
  printTitle,
  printParties,
  printTotal,
  printQuantities,
  printDetails,
  printNotes,
  printCertificates,
  printHistory,
];

/** Reads nothing but the order, and is dated by its last step: once it is closed, the file never changes. */
export async function orderPdf(order: Order, reader: Reader, appUrl: string): Promise<Buffer> {
  const { texts, language, timeZone } = reader;
  const title = `${texts.order} ${order.number}`;
  const paper = await Paper.open({ title, language, date: new Date(order.history.at(-1)?.at ?? order.deliveryDate) });
  const facts = factsOf(order);
  for (const print of SECTIONS) {
    print(paper, facts, reader, appUrl);
    await letOthersRun();
  }
  return paper.close((page, pages) => [
    { text: fillIn(texts.pdf.footer, { zone: timeZone }), span: [0, 0.78], style: STYLES.small },
    { text: `${order.number}  ·  ${page} / ${pages}`, span: [0.8, 1], style: STYLES.small, align: 'right' },
  ]);
}
