import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { refreshAccount } from '@/services/account';
import { realtime } from '@/services/realtime';
import { useSession } from '@/stores/session';

const ACCOUNT = 'account';

/** The request that fills the session from `GET /me`. */
export function useAccountQuery() {
  const token = useSession((session) => session.token);
  return useQuery({
    queryKey: [ACCOUNT, token],
    queryFn: () => refreshAccount().then(() => true),
    enabled: token !== null,
  });
}

/** Holds the socket open for a member, and keeps role, company and invitations current. */
export function useLiveSession(): void {
  const token = useSession((session) => session.token);
  const companyId = useSession((session) => session.company?.id);

  useAccountQuery();
  useInvalidateOn('company:updated', [ACCOUNT]);
  useInvalidateOn('link:updated', [ACCOUNT]);

  useEffect(() => {
    if (!token || !companyId) return;
    realtime.connect(token);
    return realtime.disconnect;
  }, [token, companyId]);
}
