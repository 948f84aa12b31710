import { headlineOf } from '@fruit/domain/activity/headlines';
import { pathOfActivity } from '@fruit/domain/activity/paths';
import type { Language, Translated } from '@fruit/domain/languages';
import type { ActivityRow } from '../platform/database/tables/activity';
import { fromJsonText } from '../platform/json-text';
import type { Mail } from '../platform/mail/transport';

const WORDS = {
  order: { en: 'Order:', fr: 'Commande :', es: 'Pedido:' },
  product: { en: 'Product:', fr: 'Produit :', es: 'Producto:' },
  packages: { en: 'Packages:', fr: 'Colis :', es: 'Cajas:' },
  price: { en: 'Price per package:', fr: 'Prix au colis :', es: 'Precio por caja:' },
  delivery: { en: 'Delivery:', fr: 'Livraison :', es: 'Entrega:' },
  deadline: { en: 'Deadline for bids:', fr: 'Date limite de réponse :', es: 'Plazo para pujar:' },
  note: { en: 'Their message:', fr: 'Leur message :', es: 'Su mensaje:' },
  open: { en: 'Open it in Fruit Wholesale:', fr: 'Ouvrir dans Fruit Wholesale :', es: 'Abrir en Fruit Wholesale:' },
  optOut: {
    en: 'You can turn these mails off in Settings.',
    fr: 'Vous pouvez désactiver ces e-mails dans les Réglages.',
    es: 'Puede desactivar estos correos en Ajustes.',
  },
} satisfies Record<string, Translated>;

const MOMENT = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
} as const;

interface Reader {
  email: string;
  language: Language;
  timeZone: string;
}

export function activityMail(row: ActivityRow, { email, language, timeZone }: Reader, publicUrl: string): Mail {
  const { partnerName, orderNumber, productNames, packages, pricePerPackage, currency, deliveryDate, deadline, text } =
    fromJsonText(row.details);
  const money = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 } as const;
  const facts = [
    [WORDS.order, orderNumber],
    [WORDS.product, productNames?.[language]],
    [WORDS.packages, packages?.toLocaleString(language)],
    [WORDS.price, currency && pricePerPackage?.toLocaleString(language, money)],
    [
      WORDS.delivery,
      deliveryDate && new Date(deliveryDate).toLocaleDateString(language, { dateStyle: 'full', timeZone: 'UTC' }),
    ],
    [WORDS.deadline, deadline && new Date(deadline).toLocaleString(language, { ...MOMENT, timeZone })],
    // On one line, so that a partner's words cannot pass for ours.
    [WORDS.note, text?.replace(/\s+/g, ' ')],
  ] as const;

  const headline = headlineOf(row.kind, partnerName, language);
  const link = publicUrl + pathOfActivity({ kind: row.kind, side: row.side, subjectId: row.subject_id });
  const paragraphs = [
    `${headline}.`,
    facts.flatMap(([label, value]) => (value ? [`${label[language]} ${value}`] : [])).join('\n'),
    `${WORDS.open[language]}\n${link}`,
    WORDS.optOut[language],
  ];
  return {
    to: email,
    subject: orderNumber ? `${headline} (${orderNumber})` : headline,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}
