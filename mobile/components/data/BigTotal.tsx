import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';

interface BigTotalProps {
  value: string;
  label?: string;
  caption?: string;
  badge?: ReactNode;
  testID?: string;
}

/** The centred figure that heads a detail screen. */
export function BigTotal({ value, label, caption, badge, testID }: BigTotalProps) {
  return (
    <Stack gap="xs" align="center">
      {label ? (
        <AppText variant="strong" align="center">
          {label}
        </AppText>
      ) : null}
      <AppText variant="display" align="center" figures testID={testID}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="small" color="secondary" align="center">
          {caption}
        </AppText>
      ) : null}
      {badge ? (
        <Row wrap justify="center">
          {badge}
        </Row>
      ) : null}
    </Stack>
  );
}
