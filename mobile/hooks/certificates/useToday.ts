import { todayIn } from '@fruit/domain/dates';
import { useState } from 'react';
import { useCompany } from '@/hooks/session';

/** The date in the company's time zone when the screen opened. */
export function useToday(): string {
  const [now] = useState(Date.now);
  return todayIn(useCompany().timeZone, now);
}
