import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextColor } from '@/components/ui/AppText';
import { makeStyles } from '@/styles/theme';

interface ValueRowProps {
  label: string;
  /** The row is left out when this is empty and there are no children. */
  value?: string | number | null;
  color?: TextColor;
  /** For a total. */
  strong?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** Label left, value right. */
export function ValueRow({ label, value, color, strong, testID, children }: ValueRowProps) {
  const styles = useStyles();
  if (!children && (value ?? '') === '') return null;
  return (
    <View style={styles.row} testID={testID}>
      <AppText variant={strong ? 'strong' : 'small'} color={strong ? 'default' : 'secondary'} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {children ?? (
          <AppText variant={strong ? 'heading' : 'label'} color={color} align="right" selectable>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg, paddingVertical: 2 },
  label: { maxWidth: '55%' },
  value: { flex: 1, alignItems: 'flex-end' },
}));
