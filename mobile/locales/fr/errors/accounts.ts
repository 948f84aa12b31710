import type { accountErrors } from '@fruit/domain/errors/accounts';

export default {
  wrong_code: 'Ce code est erroné ou a expiré.',
  short_codes_stopped: 'Trop de codes erronés ont été essayés. Demandez un nouveau code, qui sera plus long.',
  too_many_codes: 'Plusieurs codes sont déjà en route. Utilisez l’un d’eux ou réessayez dans dix minutes.',
  mail_not_sent: 'Le code n’a pas pu être envoyé. Réessayez dans un instant.',
  already_in_company: 'Vous appartenez déjà à une entreprise.',
  company_not_closable: 'Seul l’unique membre d’une entreprise sans commandes peut la fermer.',
  last_admin: 'Le dernier administrateur ne peut ni partir ni changer de rôle.',
  already_member: 'Cette personne fait déjà partie de votre équipe.',
  invite_closed: 'Cette invitation a été révoquée ou utilisée.',
  too_many_invites: 'Une entreprise peut envoyer {{max}} invitations d’équipe par jour. Réessayez demain.',
} satisfies Record<keyof typeof accountErrors, string>;
