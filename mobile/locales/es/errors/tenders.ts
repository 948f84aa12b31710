import type { tenderErrors } from '@fruit/domain/errors/tenders';

export default {
  tender_closed: 'Licitación cerrada.',
  tender_not_draft: 'Solo un borrador se puede editar o lanzar.',
  tender_settled: 'Esta licitación ya se ha adjudicado o cancelado.',
  tender_not_launched: 'Esta licitación todavía es un borrador.',
  window_ends_before_start: 'El periodo de entrega no puede terminar antes de su primer día.',
  deadline_after_window: 'La fecha límite no puede ser posterior al último día de entrega.',
  invitee_required: 'Invite al menos a un proveedor.',
  invitee_not_linked: 'Solo se puede invitar a proveedores vinculados.',
  bid_gone: 'Esta puja se ha sustituido o ya no está disponible. Revise las pujas actuales.',
} satisfies Record<keyof typeof tenderErrors, string>;
