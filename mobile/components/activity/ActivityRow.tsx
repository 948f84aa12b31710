import { headlineOf } from '@fruit/domain/activity/headlines';
import { ACTIVITY_KINDS } from '@fruit/domain/activity/kinds';
import { pathOfActivity } from '@fruit/domain/activity/paths';
import type { ActivityItem } from '@fruit/domain/activity/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { currentLanguage } from '@/locales/i18n';
import { makeStyles } from '@/styles/theme';
import { formatDate, formatDateTime, formatTime } from '@/utils/dates';
import { formatUnitPrice } from '@/utils/numbers';

const ICONS = { link: 'handshake', order: 'receipt-long', thread: 'forum', tender: 'gavel' } as const;

export function ActivityRow({ item }: { item: ActivityItem }) {
  const { t } = useTranslation(['activity', 'common', 'tenders']);
  const styles = useStyles();
  const language = currentLanguage();
  const { partnerName, orderNumber, productNames, packages, pricePerPackage, currency, deliveryDate, deadline, text } =
    item.details;
  const facts = [
    productNames?.[language],
    packages && t('common:packages', { count: packages }),
    pricePerPackage && currency && formatUnitPrice(pricePerPackage, currency, 'package'),
    deliveryDate && t('delivery', { date: formatDate(deliveryDate, 'short') }),
  ].filter(Boolean);
  const when = `${formatDate(item.createdAt, 'short')}, ${formatTime(item.createdAt)}`;

  return (
    <Touchable
      testID="activity"
      onPress={() => router.push(pathOfActivity(item))}
      style={[styles.row, !item.read && styles.unread]}
    >
      <Icon name={ICONS[ACTIVITY_KINDS[item.kind].subject]} size={24} color={item.read ? 'secondary' : 'accent'} />
      <Stack gap="xs" grow>
        <AppText variant={item.read ? 'small' : 'label'}>{headlineOf(item.kind, partnerName, language)}</AppText>
        {facts.length > 0 && (
          <AppText variant="small" color="secondary">
            {facts.join(' · ')}
          </AppText>
        )}
        {deadline ? (
          <AppText variant="small" color="secondary">
            {t('tenders:card.deadline', { deadline: formatDateTime(deadline) })}
          </AppText>
        ) : null}
        {text ? (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {text}
          </AppText>
        ) : null}
        <Row>
          <AppText variant="caption" color="secondary" grow>
            {[when, t(`common:sides.${item.side}`), orderNumber].filter(Boolean).join(' · ')}
          </AppText>
          {!item.read && <Badge tone="accent" label={t('unread')} />}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unread: { backgroundColor: colors.accentTint },
}));
