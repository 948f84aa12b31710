import type { Order } from '@fruit/domain/orders/schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { makeStyles, useTheme } from '@/styles/theme';
import { formatDateTime } from '@/utils/dates';
import { STATUS_LOOKS } from '../OrderStatusBadge';

/** Each status with who set it, when and why. */
export function OrderTimeline({ order: { history, offerSnapshot } }: { order: Order }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Section title={t('detail.history')} gap="none" testID="order-timeline">
      {history.map(({ status, at, byName, side, note }, position) => {
        const { tone, icon } = STATUS_LOOKS[status];
        const isLast = position === history.length - 1;
        return (
          <Row key={status} gap="md" align="stretch">
            <Stack gap="none" align="center">
              <View style={[styles.dot, { backgroundColor: colors.tones[tone].tint }]}>
                <Icon name={icon} size={16} color={tone} />
              </View>
              {!isLast && <View style={styles.line} />}
            </Stack>
            <Stack gap="none" grow style={[styles.event, isLast && styles.lastEvent]}>
              <Row justify="space-between" wrap>
                <AppText variant="label">{t(`status.${status}`)}</AppText>
                <AppText variant="caption" color="secondary" figures>
                  {formatDateTime(at)}
                </AppText>
              </Row>
              <AppText variant="small" color="secondary">
                {dotted(byName, offerSnapshot[side].name)}
              </AppText>
              {note ? (
                <AppText variant="small" selectable>
                  {note}
                </AppText>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dot: { padding: 6, borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  event: { paddingTop: space.xs, paddingBottom: space.md },
  lastEvent: { paddingBottom: 0 },
}));
