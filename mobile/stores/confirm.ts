import { create } from 'zustand';
import { onSessionEnd } from './session';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For what cannot be undone: a warning sign and a red button. */
  danger?: boolean;
}

interface PendingQuestion {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

export const useConfirmStore = create<{ pending: PendingQuestion | null }>(() => ({ pending: null }));

export function answerQuestion(confirmed: boolean): void {
  useConfirmStore.getState().pending?.resolve(confirmed);
  useConfirmStore.setState({ pending: null });
}

onSessionEnd(() => answerQuestion(false));

/** Asks from anywhere, hooks included. A question that is still open counts as declined. */
export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useConfirmStore.setState({ pending: { question, resolve } }));
}
