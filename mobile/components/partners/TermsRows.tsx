import type { Terms } from '@fruit/domain/partners/terms';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { IconRow } from '@/components/ui/IconRow';
import { useTermsText } from '@/hooks/partners/useTermsText';

interface TermsProps {
  terms: Terms;
  /** The supplier's, named beside the cut-off. */
  timeZone?: string;
}

/** Label and value rows for a `Section`, or a line saying that there are no terms. */
export function TermsRows({ terms, timeZone }: TermsProps) {
  const { t } = useTranslation('partners');
  const lines = useTermsText().linesOf(terms, timeZone);
  if (lines.length > 0) return lines.map(({ label, value }) => <ValueRow key={label} label={label} value={value} />);
  return (
    <AppText variant="small" color="secondary">
      {t('terms.none')}
    </AppText>
  );
}

/** The terms on one line, or nothing. */
export function TermsSummary({ terms, timeZone }: TermsProps) {
  const summary = useTermsText().summaryOf(terms, timeZone);
  return summary ? <IconRow icon="local-shipping" text={summary} /> : null;
}
