import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Left of the title: an icon or a checkbox. */
  leading?: ReactNode;
  /** Right of the title: a badge or a price. */
  badge?: ReactNode;
  /** A grey strip of actions, outside the area that `onPress` covers. */
  footer?: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card(props: CardProps) {
  const { title, subtitle, leading, badge, footer, onPress, highlighted, children } = props;
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <Row align="flex-start">
          {leading}
          <Stack gap="none" grow>
            <AppText variant="strong" weight="bold">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="secondary">
                {subtitle}
              </AppText>
            ) : null}
          </Stack>
          {badge}
        </Row>
      )}
      {children}
    </>
  );
  return (
    <View testID={props.testID} style={[styles.card, highlighted && styles.highlighted, props.style]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} aria-label={props.accessibilityLabel} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  body: { flexGrow: 1, padding: space.md, gap: space.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
