import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '@/services/api-error';
import { showToast } from '@/stores/toast';

/** A write that one tap starts, with no form to show its failure in: a toast tells of it. */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => unknown,
) {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess,
    onError: (error) => showToast(errorMessage(error), 'danger'),
  });
}
