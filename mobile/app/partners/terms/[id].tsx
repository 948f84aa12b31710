import { useLocalSearchParams } from 'expo-router';
import { TermsScreen } from '@/components/partners/TermsScreen';

export default function TermsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TermsScreen customerId={id} />;
}
