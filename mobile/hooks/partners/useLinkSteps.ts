import { standingOf, type LinkStatus } from '@fruit/domain/partners/link-status';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { setLinkStatus } from '@/services/partners';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { rememberLink } from './useLinks';

/** Accepting, declining, withdrawing and ending one link. */
export function useLinkSteps(link: PartnerLink) {
  const { t } = useTranslation('partners');
  const { name } = link.partner;
  const standing = standingOf(link, link.side);

  // The socket may report the new status before the answer comes, so the message is chosen at the tap.
  const step = useAction(
    ({ status }: { status: LinkStatus; done: string }) => setLinkStatus(link.id, status),
    (changed, { done }) => {
      rememberLink(changed);
      showToast(done);
    },
  );
  const take = (status: LinkStatus, done = t(`link.done.${status}`, { name })) => step.mutate({ status, done });

  async function end() {
    const confirmed = await confirm({
      title: t('link.endTitle', { name }),
      message: `${t(`link.endEffect.${link.side}`)}\n\n${t('link.endEffect.both')}`,
      confirmLabel: t('link.end'),
      danger: true,
    });
    if (confirmed) take('ended');
  }

  return {
    standing,
    underWay: step.isPending ? step.variables.status : undefined,
    accept: () => take('active'),
    decline: () => take('declined'),
    withdraw: () => take('ended', t('link.done.withdrawn')),
    end,
  };
}
