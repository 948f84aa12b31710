import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import type { MyOffersState } from '@/hooks/offers/useMyOffers';
import { BULK_ACTIONS, suitedTo, useOfferActions } from '@/hooks/offers/useOfferActions';
import { useOnline } from '@/stores/connection';
import { makeStyles } from '@/styles/theme';

export function SelectionBar({ selection, shown }: Pick<MyOffersState, 'selection' | 'shown'>) {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const online = useOnline();
  const { apply, running } = useOfferActions();
  const count = selection.offers.length;
  return (
    <Stack gap="xs" style={styles.bar}>
      <Row>
        <Checkbox
          label={t('selection.all')}
          checked={count > 0 && count === shown.length}
          onChange={selection.setAll}
        />
        <AppText variant="label" align="right" aria-live="polite" grow>
          {t('selection.count', { count })}
        </AppText>
        <IconButton icon="close" color="secondary" label={t('selection.stop')} onPress={selection.stop} />
      </Row>
      <Row align="stretch">
        {BULK_ACTIONS.map((action) => (
          <Button
            key={action}
            compact
            flex={1}
            variant={action === 'renew' ? 'primary' : 'outline'}
            label={t(`actions.${action}`)}
            busy={running === action}
            disabled={!online || running !== undefined || suitedTo(action, selection.offers).length === 0}
            onPress={() => apply(action, selection.offers, selection.stop)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
