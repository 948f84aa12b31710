import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { Loading } from '@/components/data/Loading';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useAccountQuery } from '@/hooks/shell/useLiveSession';
import { stageNeededBy, useStage } from '@/hooks/shell/useRouteGuard';
import { signOut } from '@/services/account';
import { errorMessage } from '@/services/api-error';
import { ScreenBoundary } from './ScreenBoundary';

/** Keeps a screen from rendering for someone whom the route guard is about to send elsewhere. */
export function StageGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const stage = useStage();
  if (stage === 'loading') return <AccountLoading />;
  return stage === stageNeededBy(routeName) ? <ScreenBoundary>{children}</ScreenBoundary> : null;
}

function AccountLoading() {
  const { t } = useTranslation(['auth', 'common']);
  const { error, isFetching, refetch } = useAccountQuery();
  return (
    <Stack grow justify="center">
      {error && !isFetching ? (
        <EmptyState
          icon="cloud-off"
          title={t('accountFailed')}
          message={errorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        >
          <Button variant="text" label={t('signOut')} onPress={signOut} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Stack>
  );
}
