import { useCanAct } from '@/hooks/session';
import { useOnline } from '@/stores/connection';

export function useCanOrder(): boolean {
  const online = useOnline();
  return useCanAct('buyer') && online;
}
