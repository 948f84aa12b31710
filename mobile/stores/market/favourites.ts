import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/stores/session';

/** Each member's favourite products. Unlike the offline copies they outlast a sign-out, since no server keeps them. */
export const useFavouritesStore = create<{ byMember: Record<string, readonly string[]> }>()(
  persist(() => ({ byMember: {} }), { name: 'favourite-products', storage: createJSONStorage(() => AsyncStorage) }),
);

export function toggleFavourite(productId: string): void {
  const uid = useSession.getState().member?.uid;
  if (!uid) return;
  useFavouritesStore.setState(({ byMember }) => {
    const ids = byMember[uid] ?? [];
    const toggled = ids.includes(productId) ? ids.filter((id) => id !== productId) : [...ids, productId];
    return { byMember: { ...byMember, [uid]: toggled } };
  });
}
