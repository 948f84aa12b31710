import type { PartnerLink } from '@fruit/domain/partners/links';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useLinkSteps } from '@/hooks/partners/useLinkSteps';
import { useOnline } from '@/stores/connection';
import { openRequest } from './paths';

/** An admin's next steps with a link. */
export function LinkButtons({ link }: { link: PartnerLink }) {
  const { t } = useTranslation(['partners', 'common']);
  const { standing, underWay, accept, decline, withdraw, end } = useLinkSteps(link);
  const disabled = !useOnline() || underWay !== undefined;
  const shared = { compact: true, disabled };

  switch (standing) {
    case 'incoming':
      return (
        <>
          <Button
            {...shared}
            flex={1}
            variant="secondary"
            label={t('common:actions.decline')}
            busy={underWay === 'declined'}
            onPress={decline}
          />
          <Button
            {...shared}
            flex={2}
            label={t('common:actions.accept')}
            busy={underWay === 'active'}
            onPress={accept}
          />
        </>
      );
    case 'sent':
      return (
        <Button
          {...shared}
          variant="outline"
          label={t('link.withdraw')}
          busy={underWay === 'ended'}
          onPress={withdraw}
        />
      );
    case 'active':
      return (
        <Button
          {...shared}
          flex={1}
          variant="dangerOutline"
          icon="link-off"
          label={t('link.end')}
          busy={underWay === 'ended'}
          onPress={end}
        />
      );
    default:
      return (
        <Button
          {...shared}
          variant="outline"
          label={t('link.askAgain')}
          onPress={() => openRequest(link.partner.id, link.side)}
        />
      );
  }
}
