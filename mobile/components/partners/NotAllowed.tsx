import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';

/** In place of a form that was opened by its address, by a member whose role may not send it. */
export function NotAllowed({ title, message }: { title: string; message: string }) {
  return (
    <Screen title={title}>
      <Notice icon="lock" message={message} />
    </Screen>
  );
}
