import { useLocalSearchParams } from 'expo-router';
import { RequestScreen } from '@/components/partners/RequestScreen';

export default function ConnectRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <RequestScreen by="code" value={code} />;
}
