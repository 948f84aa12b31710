import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { makeStyles } from '@/styles/theme';

interface SummaryStripProps {
  items: readonly { label: string; value: string; testID?: string }[];
  testID?: string;
}

/** A tinted panel of figures: label left, bold figure right. */
export function SummaryStrip({ items, testID }: SummaryStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip} testID={testID}>
      {items.map((item, position) => (
        <Row key={position}>
          <AppText variant="small" grow>
            {item.label}
          </AppText>
          <AppText variant="strong" weight="bold" align="right" figures testID={item.testID} style={styles.value}>
            {item.value}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  strip: { gap: space.xs, padding: space.md, borderRadius: radius.md, backgroundColor: colors.accentTint },
  value: { maxWidth: '65%' },
}));
