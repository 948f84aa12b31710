import type { Side } from '@fruit/domain/accounts/roles';
import type { ActivityKind } from '@fruit/domain/activity/kinds';
import type { ActivityDetails } from '@fruit/domain/activity/schema';
import type { JsonText } from '../../json-text';

export interface ActivityRow {
  id: string;
  company_id: string;
  side: Side;
  kind: ActivityKind;
  subject_id: string;
  details: JsonText<ActivityDetails>;
  mail_pending: 0 | 1;
  created_at: number;
}

export interface ActivityTables {
  activities: ActivityRow;
  activity_reads: { activity_id: string; member_id: string };
}
