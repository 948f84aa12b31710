import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmHost } from '@/components/dialogs/ConfirmHost';
import { IconButton } from '@/components/ui/IconButton';
import { ToastHost } from '@/components/ui/Toast';
import { useActivityTracking } from '@/hooks/activity/useUnread';
import { useLiveSession } from '@/hooks/shell/useLiveSession';
import { stageNeededBy, useRouteGuard } from '@/hooks/shell/useRouteGuard';
import { useHeaderOptions } from '@/styles/navigation';
import { StageGate } from './StageGate';

const HEADERLESS = ['index', 'buyer', 'supplier', '(auth)/sign-in', '+not-found'];

/** Apart from the stack, where each change of route or of the inbox would draw every open screen again. */
function SessionWatch() {
  useLiveSession();
  useRouteGuard();
  useActivityTracking();
  return null;
}

export function RootStack() {
  const headerOptions = useHeaderOptions();
  return (
    <>
      <Stack
        screenOptions={({ route, navigation }) => {
          const isFirst = navigation.getState().routes[0]?.key === route.key;
          const hasOwnButton = stageNeededBy(route.name) === 'member' && (isFirst || Platform.OS === 'web');
          return {
            ...headerOptions,
            title: '',
            headerShown: !HEADERLESS.includes(route.name),
            headerLeft: hasOwnButton ? () => <LeaveButton isFirst={isFirst} /> : undefined,
          };
        }}
        screenLayout={({ route, children }) => <StageGate routeName={route.name}>{children}</StageGate>}
      />
      <SessionWatch />
      <ConfirmHost />
      <ToastHost />
    </>
  );
}

/** A screen opened by a link has nothing to go back to, and the web's own back button is too small for a thumb. */
function LeaveButton({ isFirst }: { isFirst: boolean }) {
  const { t } = useTranslation();
  return isFirst ? (
    <IconButton icon="home" color="default" label={t('notFound.action')} onPress={() => router.replace('/')} />
  ) : (
    <IconButton icon="arrow-back" color="default" label={t('actions.back')} onPress={router.back} />
  );
}
