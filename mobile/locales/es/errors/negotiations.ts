import type { negotiationErrors } from '@fruit/domain/errors/negotiations';

export default {
  thread_read_only: 'El vínculo entre sus empresas ha terminado, así que ya no se pueden enviar mensajes.',
  proposal_closed: 'Esta propuesta ya no está abierta.',
  own_proposal: 'Solo la otra parte puede responder a una propuesta.',
  proposal_date_passed: 'La fecha de entrega de esta propuesta ya ha pasado. Haga una nueva propuesta.',
} satisfies Record<keyof typeof negotiationErrors, string>;
