import type { Language, Translated } from '../languages';
import { fillIn } from '../text';
import type { ActivityKind } from './kinds';

const HEADLINES: Record<ActivityKind, Translated> = {
  linkRequested: {
    en: '{{partner}} asks to trade with you',
    fr: '{{partner}} demande à travailler avec vous',
    es: '{{partner}} pide comerciar con usted',
  },
  linkAccepted: {
    en: '{{partner}} accepted your request',
    fr: '{{partner}} a accepté votre demande',
    es: '{{partner}} ha aceptado su solicitud',
  },
  linkDeclined: {
    en: '{{partner}} declined your request',
    fr: '{{partner}} a refusé votre demande',
    es: '{{partner}} ha rechazado su solicitud',
  },
  linkEnded: {
    en: '{{partner}} ended your link',
    fr: '{{partner}} a mis fin à votre lien',
    es: '{{partner}} ha finalizado el vínculo',
  },
  termsChanged: {
    en: '{{partner}} changed your terms',
    fr: '{{partner}} a modifié vos conditions',
    es: '{{partner}} ha cambiado sus condiciones',
  },
  invitationReceived: {
    en: '{{partner}} invites you to trade',
    fr: '{{partner}} vous invite à travailler ensemble',
    es: '{{partner}} le invita a comerciar',
  },
  invitationAccepted: {
    en: '{{partner}} accepted your invitation',
    fr: '{{partner}} a accepté votre invitation',
    es: '{{partner}} ha aceptado su invitación',
  },
  orderPlaced: {
    en: 'New order with {{partner}}',
    fr: 'Nouvelle commande avec {{partner}}',
    es: 'Nuevo pedido con {{partner}}',
  },
  orderConfirmed: {
    en: '{{partner}} confirmed your order',
    fr: '{{partner}} a confirmé votre commande',
    es: '{{partner}} ha confirmado su pedido',
  },
  orderRejected: {
    en: '{{partner}} rejected your order',
    fr: '{{partner}} a refusé votre commande',
    es: '{{partner}} ha rechazado su pedido',
  },
  orderCancelled: {
    en: '{{partner}} cancelled an order',
    fr: '{{partner}} a annulé une commande',
    es: '{{partner}} ha cancelado un pedido',
  },
  orderDelivered: {
    en: '{{partner}} marked an order as delivered',
    fr: '{{partner}} a marqué une commande comme livrée',
    es: '{{partner}} ha marcado un pedido como entregado',
  },
  orderFinished: {
    en: '{{partner}} finished an order',
    fr: '{{partner}} a terminé une commande',
    es: '{{partner}} ha finalizado un pedido',
  },
  messageReceived: { en: 'Message from {{partner}}', fr: 'Message de {{partner}}', es: 'Mensaje de {{partner}}' },
  proposalReceived: {
    en: '{{partner}} proposes a price',
    fr: '{{partner}} propose un prix',
    es: '{{partner}} propone un precio',
  },
  proposalAccepted: {
    en: '{{partner}} accepted your proposal',
    fr: '{{partner}} a accepté votre proposition',
    es: '{{partner}} ha aceptado su propuesta',
  },
  proposalDeclined: {
    en: '{{partner}} declined your proposal',
    fr: '{{partner}} a refusé votre proposition',
    es: '{{partner}} ha rechazado su propuesta',
  },
  tenderInvitation: {
    en: '{{partner}} invites you to bid',
    fr: '{{partner}} vous invite à un appel d’offres',
    es: '{{partner}} le invita a una licitación',
  },
  bidReceived: {
    en: '{{partner}} sent a bid',
    fr: '{{partner}} a répondu à votre appel d’offres',
    es: '{{partner}} ha presentado una oferta',
  },
  tenderAwarded: {
    en: '{{partner}} awarded you a tender',
    fr: '{{partner}} vous a attribué un appel d’offres',
    es: '{{partner}} le ha adjudicado una licitación',
  },
  tenderNotAwarded: {
    en: '{{partner}} chose another bid',
    fr: '{{partner}} a retenu une autre réponse',
    es: '{{partner}} ha elegido otra oferta',
  },
  tenderCancelled: {
    en: '{{partner}} cancelled a tender',
    fr: '{{partner}} a annulé un appel d’offres',
    es: '{{partner}} ha cancelado una licitación',
  },
};

/** The line of an inbox item, which is also the subject of its mail. */
export const headlineOf = (kind: ActivityKind, partner: string, language: Language): string =>
  fillIn(HEADLINES[kind][language], { partner });
