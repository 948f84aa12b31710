import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { resetFilters, restoreFilters } from '@/stores/market/filters';

/** Opens with the last visit's filters or, from a link such as `/buyer/market?supplierId=`, on that supplier alone. */
export function useStartingFilters(): void {
  const { supplierId } = useLocalSearchParams<{ supplierId?: string }>();
  useEffect(() => {
    if (!supplierId) return void restoreFilters();
    resetFilters({ supplierId });
    // Once it is a chip it leaves the address, so that the same link works again after the chip is removed.
    const timer = setTimeout(() => router.setParams({ supplierId: undefined }));
    return () => clearTimeout(timer);
  }, [supplierId]);
}
