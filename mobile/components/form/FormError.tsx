import { Notice } from '@/components/ui/Notice';

/** A failure that belongs to no one field. Draws nothing without a message. */
export function FormError({ message }: { message?: string | null }) {
  return message ? <Notice tone="danger" message={message} /> : null;
}
