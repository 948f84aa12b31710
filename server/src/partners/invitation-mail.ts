import type { Side } from '@fruit/domain/accounts/roles';
import type { Language, Translated } from '@fruit/domain/languages';
import { INVITATION_DAYS } from '@fruit/domain/partners/invitations';
import { fillIn } from '@fruit/domain/text';
import type { InvitationRow } from '../platform/database/tables/partners';
import type { Mail } from '../platform/mail/transport';

interface Texts extends Record<Side, { subject: string; offer: string }> {
  steps: string;
  closing: string;
}

const TEXTS: Translated<Texts> = {
  en: {
    supplier: {
      subject: '{{company}} invites you to be their supplier',
      offer: '{{sender}} of {{company}} would like to see your offers, and order from you, on Fruit Wholesale.',
    },
    buyer: {
      subject: '{{company}} invites you to see their offers',
      offer: '{{sender}} of {{company}} invites you to see their live offers, and order from them, on Fruit Wholesale.',
    },
    steps: 'Open this link, sign in as {{email}}, and accept:',
    closing: 'The invitation is open for {{days}} days. If you do not know this company, ignore this mail.',
  },
  fr: {
    supplier: {
      subject: '{{company}} vous invite à devenir son fournisseur',
      offer: '{{sender}}, de {{company}}, souhaite voir vos offres et vous passer commande sur Fruit Wholesale.',
    },
    buyer: {
      subject: '{{company}} vous invite à voir ses offres',
      offer: '{{sender}}, de {{company}}, vous invite à voir ses offres en direct et à commander sur Fruit Wholesale.',
    },
    steps: 'Ouvrez ce lien, connectez-vous avec {{email}}, puis acceptez :',
    closing: 'L’invitation est valable {{days}} jours. Si vous ne connaissez pas cette entreprise, ignorez ce message.',
  },
  es: {
    supplier: {
      subject: '{{company}} le invita a ser su proveedor',
      offer: '{{sender}}, de {{company}}, quiere ver sus ofertas y hacerle pedidos en Fruit Wholesale.',
    },
    buyer: {
      subject: '{{company}} le invita a ver sus ofertas',
      offer: '{{sender}}, de {{company}}, le invita a ver sus ofertas en directo y a hacer pedidos en Fruit Wholesale.',
    },
    steps: 'Abra este enlace, entre con {{email}} y acepte:',
    closing: 'La invitación es válida durante {{days}} días. Si no conoce esta empresa, ignore este mensaje.',
  },
};

interface Inviter {
  company: string;
  sender: string;
  language: Language;
  publicUrl: string;
}

export function invitationMail(
  { id, email, invitee_side }: InvitationRow,
  { language, publicUrl, ...names }: Inviter,
): Mail {
  const texts = TEXTS[language];
  const fill = (template: string) => fillIn(template, { ...names, email, days: INVITATION_DAYS });
  const { subject, offer } = texts[invitee_side];
  return {
    to: email,
    subject: fill(subject),
    text: `${fill(offer)}\n\n${fill(texts.steps)}\n${publicUrl}/partners?invitation=${id}\n\n${fill(texts.closing)}\n`,
  };
}
