export const negotiationErrors = {
  thread_read_only: 'The link between your companies has ended, so no more messages can be sent.',
  proposal_closed: 'This proposal is no longer open.',
  own_proposal: 'Only the other side can answer a proposal.',
  proposal_date_passed: 'The delivery date of this proposal has passed. Make a new proposal.',
} as const;
