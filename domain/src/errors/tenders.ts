export const tenderErrors = {
  tender_closed: 'Tender closed.',
  tender_not_draft: 'Only a draft can be edited or launched.',
  tender_settled: 'This tender has already been awarded or cancelled.',
  tender_not_launched: 'This tender is still a draft.',
  window_ends_before_start: 'The delivery window must end on or after the day it starts.',
  deadline_after_window: 'The deadline must not be after the last day of delivery.',
  invitee_required: 'Invite at least one supplier.',
  invitee_not_linked: 'Only linked suppliers can be invited.',
  bid_gone: 'This bid has been replaced or is no longer available. Check the current bids.',
} as const;
