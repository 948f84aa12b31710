import type { tenderErrors } from '@fruit/domain/errors/tenders';

export default {
  tender_closed: 'Appel d’offres clos.',
  tender_not_draft: 'Seul un brouillon peut être modifié ou lancé.',
  tender_settled: 'Cet appel d’offres a déjà été attribué ou annulé.',
  tender_not_launched: 'Cet appel d’offres est encore un brouillon.',
  window_ends_before_start: 'La période de livraison ne peut pas finir avant son premier jour.',
  deadline_after_window: 'La date limite ne doit pas dépasser le dernier jour de livraison.',
  invitee_required: 'Invitez au moins un fournisseur.',
  invitee_not_linked: 'Seuls les fournisseurs liés peuvent être invités.',
  bid_gone: 'Cette réponse a été remplacée ou n’est plus disponible. Vérifiez les réponses actuelles.',
} satisfies Record<keyof typeof tenderErrors, string>;
