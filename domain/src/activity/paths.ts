import { ACTIVITY_KINDS, type ActivityKind } from './kinds';
import type { ActivityItem } from './schema';

/** These concern a link that is not active, which has no partner page to open. */
const SETTLED_IN_PARTNERS: ActivityKind[] = ['linkRequested', 'linkDeclined', 'linkEnded', 'invitationReceived'];

/** The app's route that an inbox item, or the link in its mail, opens. */
export function pathOfActivity({ kind, side, subjectId }: Pick<ActivityItem, 'kind' | 'side' | 'subjectId'>): string {
  const { subject } = ACTIVITY_KINDS[kind];
  if (subject !== 'link') return `/${subject}s/${subjectId}`;
  return SETTLED_IN_PARTNERS.includes(kind) ? '/partners' : `/partners/${subjectId}?side=${side}`;
}
