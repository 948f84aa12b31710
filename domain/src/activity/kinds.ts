export const ACTIVITY_SUBJECTS = ['link', 'order', 'thread', 'tender'] as const;
export type ActivitySubject = (typeof ACTIVITY_SUBJECTS)[number];

/** What each kind of inbox item opens, and whether it is also mailed. */
export const ACTIVITY_KINDS = {
  linkRequested: { subject: 'link', mailed: true },
  linkAccepted: { subject: 'link', mailed: false },
  linkDeclined: { subject: 'link', mailed: false },
  linkEnded: { subject: 'link', mailed: false },
  termsChanged: { subject: 'link', mailed: false },
  invitationReceived: { subject: 'link', mailed: false },
  invitationAccepted: { subject: 'link', mailed: false },
  orderPlaced: { subject: 'order', mailed: true },
  orderConfirmed: { subject: 'order', mailed: true },
  orderRejected: { subject: 'order', mailed: true },
  orderCancelled: { subject: 'order', mailed: false },
  orderDelivered: { subject: 'order', mailed: false },
  orderFinished: { subject: 'order', mailed: false },
  messageReceived: { subject: 'thread', mailed: false },
  proposalReceived: { subject: 'thread', mailed: true },
  proposalAccepted: { subject: 'thread', mailed: false },
  proposalDeclined: { subject: 'thread', mailed: false },
  tenderInvitation: { subject: 'tender', mailed: true },
  bidReceived: { subject: 'tender', mailed: false },
  tenderAwarded: { subject: 'tender', mailed: true },
  tenderNotAwarded: { subject: 'tender', mailed: false },
  tenderCancelled: { subject: 'tender', mailed: false },
} as const satisfies Record<string, { subject: ActivitySubject; mailed: boolean }>;

export type ActivityKind = keyof typeof ACTIVITY_KINDS;
