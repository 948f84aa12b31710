import { otherSide } from '@fruit/domain/accounts/roles';
import { INVITATION_DAYS, MAX_ADDRESSES } from '@fruit/domain/partners/invitations';
import { useTranslation } from 'react-i18next';
import { FormActions } from '@/components/form/FormActions';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { useInviteForm } from '@/hooks/partners/useInviteForm';
import { useSideParam } from '@/hooks/partners/useSideParam';
import { useIsAdmin, useSide } from '@/hooks/session';
import { useSession } from '@/stores/session';
import { AdjustmentField } from './AdjustmentField';
import { InviteeSide } from './InviteeSide';
import { NotAllowed } from './NotAllowed';

const SHOWN_AT_MOST = 5;

export function InviteScreen() {
  const { t } = useTranslation('partners');
  const { control, field, submit, submitting, message, pasted } = useInviteForm(
    useSideParam('as', otherSide(useSide())),
  );
  const mailIsSent = useSession((session) => session.mailIsSent);
  const { addresses, unreadable, skipped } = pasted;

  function firstFew(texts: string[]) {
    const number = texts.length - SHOWN_AT_MOST;
    return [...texts.slice(0, SHOWN_AT_MOST), ...(number > 0 ? [t('invite.more', { number })] : [])].join(', ');
  }

  if (!useIsAdmin()) return <NotAllowed title={t('ways.invite')} message={t('adminsOnly')} />;
  return (
    <Screen
      title={t('ways.invite')}
      footer={<FormActions submitLabel={t('invite.send')} onSubmit={submit} busy={submitting} error={message} />}
    >
      <InviteeSide label={t('invite.who')} {...field('as')} />
      <TextField
        control={control}
        name="emails"
        label={t('invite.addresses')}
        hint={t('invite.hint', { max: MAX_ADDRESSES })}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        required
        style={{ height: 160 }}
      />
      {unreadable.length > 0 && <Notice tone="warning" title={t('invite.unreadable')} message={firstFew(unreadable)} />}
      {addresses.length > 0 && (
        <Notice
          tone={addresses.length > MAX_ADDRESSES ? 'warning' : 'success'}
          title={t('invite.found', { count: addresses.length })}
          message={firstFew(addresses)}
        />
      )}
      {skipped.length > 0 && <Notice tone="neutral" title={t('invite.skipped')} message={firstFew(skipped)} />}
      {field('as').value === 'buyer' && <AdjustmentField control={control} />}
      {mailIsSent ? (
        <IconRow icon="mail" color="secondary" text={t('invite.effect', { days: INVITATION_DAYS })} />
      ) : (
        <Notice message={t('invite.noMail')} />
      )}
    </Screen>
  );
}
