import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';

export interface FieldFrameProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
  /** Shares a `Row` equally with its neighbours. */
  grow?: boolean;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  required,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Stack gap="xs" grow={grow}>
      <AppText variant="label">
        {label}
        {required && (
          <AppText variant="label" color="danger" aria-hidden>
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {children}
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

export function FieldNote({ hint, error }: Pick<FieldFrameProps, 'hint' | 'error'>) {
  if (error) {
    return (
      <AppText variant="small" color="danger" role="alert" aria-live="polite">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="secondary">
      {hint}
    </AppText>
  ) : null;
}
