import { SIDES } from '@fruit/domain/accounts/roles';
import { fillIn } from '@fruit/domain/text';
import { figuresFor, type OrderFacts } from '../facts';
import type { Reader } from '../reader';
import type { Cell, Paper } from './paper';
import { STATUS_COLORS, STYLES, type TextStyle } from './style';

export const HALVES = { buyer: [0, 0.47], supplier: [0.53, 1] } as const;

const QUANTITY_COLUMNS = [
  [0, 0.2],
  [0.2, 0.36],
  [0.36, 0.52],
  [0.52, 0.74],
  [0.74, 1],
] as const;

export function printTitle(paper: Paper, { order }: OrderFacts, { texts }: Reader, appUrl: string): void {
  const [text, path] = order.tenderId
    ? [texts.pdf.seeTender, `/tenders/${order.tenderId}`]
    : [texts.pdf.seeThread, `/threads/new?offerId=${order.offerId}&orderId=${order.id}`];
  paper.badge(texts.statuses[order.status], STATUS_COLORS[order.status]);
  paper.row({ text: `${texts.order} ${order.number}`, span: [0, 0.75], style: STYLES.title });
  const reference = order.reference && `${texts.fields.reference} ${order.reference}`;
  paper.row(
    {
      text: [texts.sources[order.source], reference].filter(Boolean).join('  ·  '),
      span: [0, 0.72],
      style: STYLES.label,
    },
    { text, link: appUrl + path, span: [0.75, 1], style: STYLES.link, align: 'right' },
  );
}

export function printParties(paper: Paper, { goods }: OrderFacts, reader: Reader): void {
  const { parties, pdf } = reader.texts;
  const perSide = (textOf: (side: keyof typeof HALVES) => string, style: TextStyle) =>
    SIDES.map((side): Cell => ({ text: textOf(side), span: HALVES[side], style }));
  paper.heading(
    perSide((side) => parties[side], STYLES.heading),
    Object.values(HALVES),
  );
  paper.row(...perSide((side) => goods[side].name, STYLES.strong));
  paper.row(
    ...perSide((side) => {
      const { address, city, country, vatNumber } = goods[side];
      const lines = [
        address.replace(/\s*\n\s*/g, ', '),
        [city, reader.country(country)].filter(Boolean).join(', '),
        vatNumber && fillIn(pdf.vat, { number: vatNumber }),
      ];
      return lines.filter(Boolean).join('\n');
    }, STYLES.body),
  );
}

export function printTotal(
  paper: Paper,
  { order, goods, ordered, accepted, closing }: OrderFacts,
  reader: Reader,
): void {
  const { fields, pdf } = reader.texts;
  const [left, right] = [
    [0.025, 0.52],
    [0.54, 0.975],
  ] as const;
  const product = [goods.productNames[reader.language], goods.variety].filter(Boolean).join(' · ');
  const total = closing && !accepted ? pdf.nothingDue : reader.money((accepted ?? ordered).amount, order.currency);
  paper.panel([
    [
      { text: fillIn(pdf.deliveryOn, { date: reader.date(order.deliveryDate) }), span: left, style: STYLES.label },
      { text: closing ? fields.finalTotal : fields.orderedTotal, span: right, style: STYLES.label, align: 'right' },
    ],
    [
      { text: product, span: left, style: STYLES.lead },
      { text: total, span: right, style: STYLES.total, align: 'right' },
    ],
  ]);
}

export function printQuantities(paper: Paper, { order, ordered, accepted }: OrderFacts, reader: Reader): void {
  const { pdf } = reader.texts;
  const cells = (texts: string[], style: TextStyle) =>
    QUANTITY_COLUMNS.map((span, index): Cell => ({
      text: texts[index] ?? '',
      span,
      style,
      align: index === 0 ? 'left' : 'right',
    }));
  function printLine(
    label: string,
    { packages, pallets, netWeightKg, amount }: OrderFacts['ordered'],
    style: TextStyle,
  ) {
    const palletsText = pallets === null ? '–' : reader.number(pallets);
    const weightText = netWeightKg === null ? '–' : `${reader.number(netWeightKg)}\u00a0kg`;
    paper.row(
      ...cells([label, reader.number(packages), palletsText, weightText, reader.money(amount, order.currency)], style),
    );
  }

  paper.heading(cells([pdf.quantity, pdf.packages, pdf.pallets, pdf.netWeight, pdf.amount], STYLES.heading));
  printLine(pdf.ordered, ordered, STYLES.body);
  if (!accepted) return;
  if (accepted.shortfall > 0) printLine(pdf.shortfall, figuresFor(order, accepted.shortfall), STYLES.warning);
  printLine(pdf.accepted, accepted, STYLES.strong);
}
