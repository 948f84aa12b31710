import type { OwnOffer } from '@fruit/domain/offers/schema';
import { DEFAULT_VALIDITY_DAYS } from '@fruit/domain/offers/status';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/dialogs/Dialog';
import { MenuRow } from '@/components/layout/MenuRow';
import type { IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { BULK_ACTIONS, suitedTo, type BulkAction, type useOfferActions } from '@/hooks/offers/useOfferActions';
import { useOfferLabels } from '@/hooks/offers/useOfferLabels';
import { useOnline } from '@/stores/connection';

const ICONS: Record<BulkAction, IconName> = { renew: 'update', pause: 'pause', resume: 'play-arrow' };

interface OfferActionsDialogProps {
  offer: OwnOffer;
  actions: ReturnType<typeof useOfferActions>;
  onClose: () => void;
}

export function OfferActionsDialog({ offer, actions, onClose }: OfferActionsDialogProps) {
  const { t } = useTranslation(['offers', 'common']);
  const offline = !useOnline();
  const name = useOfferLabels().titleOf(offer);
  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Dialog visible dismissable title={name} onClose={onClose}>
      <Stack gap="sm">
        <MenuRow
          icon="edit"
          label={t('common:actions.edit')}
          onPress={closeAnd(() => router.push(`/offers/edit/${offer.id}`))}
        />
        <MenuRow
          icon="content-copy"
          label={t('actions.duplicate')}
          onPress={closeAnd(() => router.push(`/offers/new?copyOf=${offer.id}`))}
        />
        {BULK_ACTIONS.filter((action) => suitedTo(action, [offer]).length > 0).map((action) => (
          <MenuRow
            key={action}
            icon={ICONS[action]}
            label={t(`actions.${action}`)}
            detail={t(`actionHints.${action}`, { days: DEFAULT_VALIDITY_DAYS })}
            trailing={false}
            disabled={offline}
            onPress={closeAnd(() => actions.apply(action, [offer]))}
          />
        ))}
        <MenuRow
          danger
          icon="delete"
          label={t('common:actions.delete')}
          disabled={offline}
          onPress={closeAnd(() => actions.remove(offer, name))}
        />
      </Stack>
    </Dialog>
  );
}
