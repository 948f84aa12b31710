import { useLocalSearchParams } from 'expo-router';
import { RequestScreen } from '@/components/partners/RequestScreen';

export default function RequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestScreen by="id" value={id} />;
}
