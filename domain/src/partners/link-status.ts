import type { Side } from '../accounts/roles';

export const LINK_STATUSES = ['requested', 'active', 'declined', 'ended'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** Where a link stands for one of its two companies. */
export type LinkStanding = Exclude<LinkStatus, 'requested'> | 'sent' | 'incoming';

export function standingOf(link: { status: LinkStatus; requestedSide: Side }, side: Side): LinkStanding {
  if (link.status !== 'requested') return link.status;
  return link.requestedSide === side ? 'sent' : 'incoming';
}

/** The statuses that a company may set. */
export const LINK_STEPS: Record<LinkStanding, readonly LinkStatus[]> = {
  incoming: ['active', 'declined', 'ended'],
  sent: ['ended'],
  active: ['ended'],
  declined: ['requested'],
  ended: ['requested'],
};
