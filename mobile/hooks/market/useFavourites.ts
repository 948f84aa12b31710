import { useMember } from '@/hooks/session';
import { toggleFavourite, useFavouritesStore } from '@/stores/market/favourites';

const NONE: readonly string[] = [];

export function useFavourites() {
  const { uid } = useMember();
  const favourites = useFavouritesStore(({ byMember }) => byMember[uid] ?? NONE);
  return { favourites, toggle: (productId: string) => toggleFavourite(uid, productId) };
}
