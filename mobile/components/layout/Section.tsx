import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Row, Stack } from '@/components/ui/Stack';
import type { Space } from '@/styles/tokens';

interface SectionProps {
  title: string;
  hint?: string;
  /** Right of the title: a text button or a badge. */
  action?: ReactNode;
  /** Between the children. Fields want `md` or `lg`. */
  gap?: Space;
  testID?: string;
  children?: ReactNode;
}

/** An underlined heading over its rows. */
export function Section({ title, hint, action, gap = 'sm', testID, children }: SectionProps) {
  return (
    <Stack gap="sm" testID={testID}>
      <Row>
        <AppText variant="heading" role="heading" aria-level={2} grow>
          {title}
        </AppText>
        {action}
      </Row>
      <Divider />
      {hint ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
