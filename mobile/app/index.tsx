import { Redirect } from 'expo-router';
import { useSide } from '@/hooks/session';
import { HOME_OF } from '@/utils/routes';

export default function Start() {
  return <Redirect href={HOME_OF[useSide()]} />;
}
