import type { Language, Translated } from '@fruit/domain/languages';
import type { Mail } from '../platform/mail/transport';

const TEXTS: Translated<{ subject: string; body: string }> = {
  en: {
    subject: 'is your Fruit Wholesale code',
    body: 'Enter this code in the app to sign in. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this mail.',
  },
  fr: {
    subject: 'est votre code Fruit Wholesale',
    body: 'Saisissez ce code dans l’application pour vous connecter. Il sert une fois, pendant 10 minutes.\n\nSi vous ne l’avez pas demandé, ignorez ce message.',
  },
  es: {
    subject: 'es su código de Fruit Wholesale',
    body: 'Introduzca este código en la aplicación para entrar. Sirve una vez, durante 10 minutos.\n\nSi no lo ha pedido, ignore este mensaje.',
  },
};

export const codeMail = (to: string, code: string, language: Language): Mail => ({
  to,
  subject: `${code} ${TEXTS[language].subject}`,
  text: `${code}\n\n${TEXTS[language].body}\n`,
});
