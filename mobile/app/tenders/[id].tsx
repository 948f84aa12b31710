import { useLocalSearchParams } from 'expo-router';
import { TenderScreen } from '@/components/tenders/TenderScreen';

export default function TenderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TenderScreen key={id} id={id} />;
}
