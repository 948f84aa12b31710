import type { Invite } from '@fruit/domain/accounts/team';
import type { Language, Translated } from '@fruit/domain/languages';
import { fillIn } from '@fruit/domain/text';
import type { Mail } from '../../platform/mail/transport';

const TEXTS: Translated<{ subject: string; text: string }> = {
  en: {
    subject: 'Join {{company}} on Fruit Wholesale',
    text: '{{inviter}} invites you to join the team of {{company}}.\n\nSign in as {{email}} to accept:\n{{link}}\n\nIf you do not know this company, ignore this mail.\n',
  },
  fr: {
    subject: 'Rejoignez {{company}} sur Fruit Wholesale',
    text: '{{inviter}} vous invite à rejoindre l’équipe de {{company}}.\n\nConnectez-vous avec {{email}} pour accepter :\n{{link}}\n\nSi vous ne connaissez pas cette entreprise, ignorez ce message.\n',
  },
  es: {
    subject: 'Únase a {{company}} en Fruit Wholesale',
    text: '{{inviter}} le invita a unirse al equipo de {{company}}.\n\nInicie sesión como {{email}} para aceptar:\n{{link}}\n\nSi no conoce esta empresa, ignore este mensaje.\n',
  },
};

export function inviteMail(
  { email, companyName }: Invite,
  inviter: string,
  language: Language,
  publicUrl: string,
): Mail {
  const params = { company: companyName, inviter, email, link: `${publicUrl}/join` };
  const { subject, text } = TEXTS[language];
  return { to: email, subject: fillIn(subject, params), text: fillIn(text, params) };
}
