import type { Side } from '@fruit/domain/accounts/roles';
import { router } from 'expo-router';

export const openPartner = (companyId: string, side: Side) => router.push(`/partners/${companyId}?side=${side}`);

export const openRequest = (companyId: string, side: Side) => router.push(`/partners/request/${companyId}?as=${side}`);

export const openTerms = (customerId: string) => router.push(`/partners/terms/${customerId}`);

/** The three ways to a new partner. */
export const WAYS = {
  find: { icon: 'search', onPress: () => router.push('/partners/find') },
  invite: { icon: 'forward-to-inbox', onPress: () => router.push('/partners/invite') },
  share: { icon: 'qr-code-2', onPress: () => router.push('/partners/share') },
} as const;
