import { todayIn } from '@fruit/domain/dates';
import { useNow } from '@/hooks/kit/useNow';
import { useCompany } from '@/hooks/session';

/** Today's date where the company is, which is not always where the phone is. */
export const useToday = (): string => todayIn(useCompany().timeZone, useNow());
