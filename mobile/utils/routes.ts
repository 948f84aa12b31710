import type { Side } from '@fruit/domain/accounts/roles';
import { router } from 'expo-router';

export const HOME_OF = { buyer: '/buyer/market', supplier: '/supplier/home' } as const satisfies Record<Side, string>;

/** Goes to a screen with nothing left behind it. */
export function startOverAt(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
