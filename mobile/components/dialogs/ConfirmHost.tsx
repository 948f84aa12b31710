import { answerQuestion, useConfirmStore } from '@/stores/confirm';
import { ConfirmDialog } from './ConfirmDialog';

/** Draws the question that `confirm` asks. Mounted once, in the root layout. */
export function ConfirmHost() {
  const pending = useConfirmStore((state) => state.pending);
  if (!pending) return null;
  return (
    <ConfirmDialog
      {...pending.question}
      onConfirm={() => answerQuestion(true)}
      onCancel={() => answerQuestion(false)}
    />
  );
}
