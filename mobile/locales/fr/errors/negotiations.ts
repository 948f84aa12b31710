import type { negotiationErrors } from '@fruit/domain/errors/negotiations';

export default {
  thread_read_only: 'Le lien entre vos entreprises a pris fin : il n’est plus possible d’envoyer de message.',
  proposal_closed: 'Cette proposition n’est plus ouverte.',
  own_proposal: 'Seule l’autre partie peut répondre à une proposition.',
  proposal_date_passed: 'La date de livraison de cette proposition est passée. Faites une nouvelle proposition.',
} satisfies Record<keyof typeof negotiationErrors, string>;
