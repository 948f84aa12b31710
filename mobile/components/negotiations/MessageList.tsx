import type { Side } from '@fruit/domain/accounts/roles';
import type { Message } from '@fruit/domain/negotiations/schema';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/data/EmptyState';
import { Loading } from '@/components/data/Loading';
import { MissingData } from '@/components/data/QueryState';
import { AppText } from '@/components/ui/AppText';
import { dealOf } from '@/hooks/negotiations/deal-text';
import type { useThread } from '@/hooks/negotiations/useThread';
import { makeStyles } from '@/styles/theme';
import { formatDate, formatTime } from '@/utils/dates';
import { ProposalCard } from './ProposalCard';

interface MessageListProps {
  messages: ReturnType<typeof useThread>['messages'];
  side: Side;
  mayWrite: boolean;
}

/** The newest message is at the bottom, and scrolling up loads earlier ones. */
export function MessageList({ messages, side, mayWrite }: MessageListProps) {
  const { t } = useTranslation('negotiations');
  const styles = useStyles();
  if (messages.items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {messages.data ? (
          <EmptyState icon="forum" title={t('noMessages')} message={mayWrite ? t('noMessagesHint') : undefined} />
        ) : (
          <MissingData query={messages} />
        )}
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      data={messages.items}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageRow message={item} isOwn={item.senderSide === side} mayWrite={mayWrite} />}
      onEndReached={messages.loadMore}
      ListFooterComponent={messages.isFetchingNextPage ? <Loading small /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

function MessageRow({ message, isOwn, mayWrite }: { message: Message; isOwn: boolean; mayWrite: boolean }) {
  const styles = useStyles();
  const deal = dealOf(message);
  return (
    <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
      {deal ? (
        <ProposalCard message={message} deal={deal} mayAnswer={mayWrite && !isOwn} style={styles.proposal} />
      ) : (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <AppText selectable>{message.text}</AppText>
        </View>
      )}
      <AppText variant="caption" color="secondary">
        {`${message.senderName} · ${formatDate(message.sentAt, 'short')}, ${formatTime(message.sentAt)}`}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { alignItems: 'flex-start', gap: 2, paddingVertical: space.xs },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.tones.neutral.tint,
  },
  ownBubble: { backgroundColor: colors.tones.accent.tint },
  proposal: { width: '85%', maxWidth: 360 },
}));
