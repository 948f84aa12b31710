import { useMember } from '@/hooks/session';
import { useFavouritesStore } from '@/stores/market/favourites';

const NONE: readonly string[] = [];

export function useFavourites(): readonly string[] {
  const { uid } = useMember();
  return useFavouritesStore(({ byMember }) => byMember[uid] ?? NONE);
}
