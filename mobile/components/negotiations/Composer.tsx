import type { Message, ThreadDetail } from '@fruit/domain/negotiations/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Stack';
import { useTextMessage } from '@/hooks/negotiations/useTextMessage';
import { useOnline } from '@/stores/connection';
import { makeStyles } from '@/styles/theme';
import { ProposalDialog } from './ProposalDialog';

/** Offline, one can go on typing but not send. */
export function Composer({ thread, lastProposal }: { thread: ThreadDetail; lastProposal?: Message }) {
  const { t } = useTranslation(['negotiations', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const { text, setText, isBlank, send, sending, error } = useTextMessage(thread.id);
  const [isProposing, setProposing] = useState(false);
  return (
    <>
      {thread.offer && (
        <Button
          compact
          variant="outline"
          icon="sell"
          label={t('propose')}
          disabled={!online}
          onPress={() => setProposing(true)}
        />
      )}
      <FormError message={error} />
      <Row>
        <Input
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          value={text}
          onChangeText={setText}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone="accent"
          label={t('common:actions.send')}
          busy={sending}
          disabled={!online || isBlank}
          onPress={send}
        />
      </Row>
      {isProposing && (
        <ProposalDialog thread={thread} lastProposal={lastProposal} onClose={() => setProposing(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space, sizes }) => ({
  box: { flex: 1 },
  input: { minHeight: sizes.target, maxHeight: 3 * sizes.target, paddingVertical: space.sm },
}));
