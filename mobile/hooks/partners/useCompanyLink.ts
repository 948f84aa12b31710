import type { Side } from '@fruit/domain/accounts/roles';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useCompany } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { fetchCompanyLink, replaceCompanyLink } from '@/services/partners';
import { queryClient } from '@/services/query-client';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { PARTNERS } from './useLinks';

const COMPANY_LINK = [PARTNERS, 'company-link'];

/** The link is kept on the device, since a market hall has little signal. `side` is the one suggested to whoever opens it. */
export function useCompanyLink(side: Side) {
  const { t } = useTranslation('partners');
  const { name } = useCompany();
  const query = useOfflineQuery({ name: 'company-link', queryKey: COMPANY_LINK, queryFn: fetchCompanyLink });
  const url = `${query.data?.url}?as=${side}`;

  const replacing = useAction(replaceCompanyLink, (link) => {
    queryClient.setQueryData(COMPANY_LINK, link);
    showToast(t('share.replaced'));
  });

  async function copy() {
    if (await setStringAsync(url)) showToast(t('share.copied'));
    else showToast(t('share.notCopied'), 'info');
  }

  async function replace() {
    const question = {
      title: t('share.replaceTitle'),
      message: t('share.replaceEffect'),
      confirmLabel: t('share.replace'),
      danger: true,
    };
    if (await confirm(question)) replacing.mutate();
  }

  // A browser rejects when it has no share sheet, and also when the user closes it.
  const share = () =>
    Share.share({ message: t('share.text', { name, url }) }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(),
    );

  return { query, url, copy, share, replace, replacing: replacing.isPending };
}
