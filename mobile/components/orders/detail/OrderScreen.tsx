import { sideOf, type Side } from '@fruit/domain/accounts/roles';
import { isOverdue } from '@fruit/domain/orders/history-agenda';
import { figuresOf } from '@fruit/domain/orders/history-figures';
import { partnerIn } from '@fruit/domain/orders/history-rules';
import type { Order } from '@fruit/domain/orders/schema';
import { isOpen, stepsFor } from '@fruit/domain/orders/status';
import { useTranslation } from 'react-i18next';
import { CertificateRows } from '@/components/certificates/CertificateRows';
import { BigTotal } from '@/components/data/BigTotal';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { MissingData } from '@/components/data/QueryState';
import { OrderPdfButton } from '@/components/documents/OrderPdfButton';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { dotted } from '@/components/market/OfferFacts';
import { TermsRows } from '@/components/partners/TermsRows';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useOrder } from '@/hooks/orders/useOrder';
import { useOrderAgain } from '@/hooks/orders/useOrderAgain';
import { useOrderSteps } from '@/hooks/orders/useOrderSteps';
import { useToday } from '@/hooks/orders/useToday';
import { useCanAct, useCompany } from '@/hooks/session';
import { useOnline } from '@/stores/connection';
import { formatMoney } from '@/utils/numbers';
import { goodsName, isVoid, quantityText } from '../order-texts';
import { OrderStatusBadge, STATUS_LOOKS } from '../OrderStatusBadge';
import { StepButtons } from '../StepButtons';
import { StepDialog } from '../StepDialog';
import { OrderLinks } from './OrderLinks';
import { GoodsSection, OrderSection, PartySection, PriceSection, ReceptionSection } from './OrderSections';
import { OrderTimeline } from './OrderTimeline';

type OrderQuery = ReturnType<typeof useOrder>;

function OrderAgainButton({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { mutate, isPending } = useOrderAgain(order);
  return (
    <Button
      flex={3}
      icon="replay"
      label={t('again.button')}
      busy={isPending}
      disabled={!useOnline()}
      onPress={mutate}
    />
  );
}

/** Who is waited for, or why the order came to nothing. */
function StatusNotice({ order, side }: { order: Order; side: Side }) {
  const { t } = useTranslation('orders');
  const { status, history } = order;
  const reason = history.at(-1)?.note;
  if (isVoid(order)) {
    const due = t('detail.nothingDue');
    return <Notice tone={STATUS_LOOKS[status].tone} title={reason ? due : undefined} message={reason || due} />;
  }
  if (status === 'placed' && side === 'buyer') return <Notice icon="schedule" message={t('detail.awaitsSupplier')} />;
  if (status === 'delivered') return <Notice icon="fact-check" message={t(`detail.awaitsReception.${side}`)} />;
  return null;
}

function LoadedOrder({ order, query }: { order: Order; query: OrderQuery }) {
  const { t } = useTranslation(['orders', 'common', 'kit', 'partners']);
  const side = sideOf(order, useCompany().id);
  const mayAct = useCanAct(side);
  const online = useOnline();
  const steps = useOrderSteps();
  const late = isOverdue(order, useToday());
  const offered = mayAct ? stepsFor(side, order.status) : [];
  const { offerSnapshot } = order;

  const footer =
    offered.length > 0 ? (
      <StepButtons order={order} offered={offered} steps={steps} />
    ) : (
      <Row align="stretch">
        <OrderPdfButton order={order} variant="outline" flex={2} />
        {mayAct && side === 'buyer' && !isOpen(order.status) && <OrderAgainButton order={order} />}
      </Row>
    );
  const retry = { label: t('common:actions.retry'), onPress: query.refetch };
  const banner =
    online && query.error ? (
      <Notice banner tone="warning" message={t('kit:refreshFailed')} action={retry} />
    ) : (
      <OfflineBanner updatedAt={query.updatedAt} />
    );

  return (
    <Screen title={t('detail.title', { number: order.number })} banner={banner} footer={footer} testID="order-detail">
      <BigTotal
        testID="order-total"
        label={goodsName(order)}
        value={formatMoney(figuresOf(order).amount, order.currency)}
        caption={dotted(partnerIn(order, side).name, quantityText(order))}
        badge={
          <>
            <OrderStatusBadge status={order.status} />
            {late && <Badge tone="danger" icon="warning" label={t('overdue')} />}
          </>
        }
      />
      <StatusNotice order={order} side={side} />
      <ReceptionSection order={order} />
      <OrderSection order={order} />
      <PriceSection order={order} />
      <OrderLinks order={order} side={side} />
      <GoodsSection snapshot={offerSnapshot} />
      <Section title={t('partners:terms.title')} gap="xs">
        <TermsRows terms={offerSnapshot.terms} />
      </Section>
      <CertificateRows certificates={offerSnapshot.certificates} on={order.deliveryDate} />
      <OrderTimeline order={order} />
      <PartySection title={t('partner.buyer')} company={offerSnapshot.supplier} />
      <PartySection title={t('common:roles.buyer')} company={offerSnapshot.buyer} />
      {offered.length > 0 && <OrderPdfButton order={order} variant="outline" />}
      <StepDialog steps={steps} />
    </Screen>
  );
}

export function OrderScreen({ id }: { id: string }) {
  const { t } = useTranslation('orders');
  const query = useOrder(id);
  if (query.data) return <LoadedOrder order={query.data} query={query} />;
  return (
    <Screen title={t('detail.order')}>
      <MissingData query={query} />
    </Screen>
  );
}
