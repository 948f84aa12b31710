import { useSession } from '@/stores/session';

/** The kind of link that brought the user here, while it waits for sign-in and company setup. */
export const useArrival = () =>
  useSession(({ pendingPath }) => {
    if (pendingPath?.startsWith('/connect/')) return 'companyLink';
    return pendingPath?.startsWith('/partners?invitation=') ? 'invitation' : undefined;
  });
