import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { makeStyles } from '@/styles/theme';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content: the dialog's buttons. */
  footer?: ReactNode;
  /** False for content that scrolls by itself; the dialog then keeps one height. */
  scroll?: boolean;
  /** Lets a tap beside the dialog close it. Leave it off where text is typed. */
  dismissable?: boolean;
  children?: ReactNode;
}

export function Dialog({ visible, title, onClose, footer, scroll = true, dismissable, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.dialog, !scroll && styles.tall]}>
            <View style={styles.header}>
              <AppText variant="heading" role="heading" aria-level={2} grow>
                {title}
              </AppText>
              <IconButton icon="close" color="secondary" label={t('actions.close')} onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
          {dismissable && (
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  tall: { height: 600 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  footer: { padding: space.lg, paddingTop: 0, gap: space.sm },
}));
