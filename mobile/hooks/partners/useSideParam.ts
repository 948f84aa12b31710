import { SIDES, type Side } from '@fruit/domain/accounts/roles';
import { useLocalSearchParams } from 'expo-router';

/** The side that the address names under `name`, else `fallback`. */
export function useSideParam(name: string, fallback: Side): Side {
  const params = useLocalSearchParams();
  return SIDES.find((side) => side === params[name]) ?? fallback;
}
