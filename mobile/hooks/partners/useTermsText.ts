import { listWeekdays } from '@fruit/domain/partners/delivery';
import type { Terms } from '@fruit/domain/partners/terms';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '@/utils/dates';

export interface TermLine {
  label: string;
  value: string;
  /** Stands without its label. */
  short: string;
}

const DAYS_IN_WEEK = 7;

const cityOf = (timeZone: string) => timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Puts terms into words, leaving out those that are not set. `timeZone` is the supplier's. */
export function useTermsText() {
  const { t } = useTranslation(['partners', 'common']);

  function linesOf(terms: Terms, timeZone?: string): TermLine[] {
    const { incoterm, place, paymentDays, deliveryWeekdays, cutoffTime, minimumPackages } = terms;
    const lines: TermLine[] = [];
    const add = (label: string, value: string, short = value) => lines.push({ label, value, short });

    if (incoterm || place)
      add(t(incoterm ? 'terms.incoterm' : 'terms.place'), [incoterm, place].filter(Boolean).join(' '));
    if (paymentDays === 0) add(t('terms.payment'), t('terms.onDelivery'), t('terms.payOnDelivery'));
    if (paymentDays)
      add(t('terms.payment'), t('terms.days', { count: paymentDays }), t('terms.payIn', { count: paymentDays }));
    if (deliveryWeekdays?.length) {
      add(
        t('terms.deliveryDays'),
        deliveryWeekdays.length === DAYS_IN_WEEK ? t('terms.everyDay') : listWeekdays(deliveryWeekdays, formatWeekday),
      );
    }
    if (cutoffTime) {
      const time = timeZone ? `${cutoffTime} (${cityOf(timeZone)})` : cutoffTime;
      add(t('terms.cutoff'), time, t('terms.orderBy', { time }));
    }
    if (minimumPackages) {
      const packages = t('common:packages', { count: minimumPackages });
      add(t('terms.minimum'), packages, t('terms.atLeast', { packages }));
    }
    return lines;
  }

  /** One line; empty when no term is set. */
  const summaryOf = (terms: Terms, timeZone?: string) =>
    linesOf(terms, timeZone)
      .map(({ short }) => short)
      .join(' · ');

  return { linesOf, summaryOf };
}
