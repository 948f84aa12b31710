import { useLocalSearchParams } from 'expo-router';
import { ThreadScreen } from '@/components/negotiations/ThreadScreen';

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}
