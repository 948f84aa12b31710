import { IconRow } from '@/components/ui/IconRow';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { useTermsText } from '@/hooks/partners/useTermsText';

const FOR_DIRECT_ORDERS_ONLY = { deliveryWeekdays: null, cutoffTime: null, minimumPackages: null };

/** The terms that an award would take. Without them, a price ex works looks cheaper than a delivered one. */
export function BidTerms({ supplierId }: { supplierId: string }) {
  const link = useLinkWith(supplierId, 'buyer').data;
  const { summaryOf } = useTermsText();
  const text = link && summaryOf({ ...link.terms, ...FOR_DIRECT_ORDERS_ONLY });
  return text ? <IconRow icon="local-shipping" text={text} /> : null;
}
