import { SIDES, type Side } from '@fruit/domain/accounts/roles';
import type { DirectoryEntry } from '@fruit/domain/partners/directory';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormActions } from '@/components/form/FormActions';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useDirectoryEntry } from '@/hooks/partners/useDirectory';
import { useLinkRequest } from '@/hooks/partners/useLinkRequest';
import { useSideParam } from '@/hooks/partners/useSideParam';
import { useIsAdmin, useSide } from '@/hooks/session';
import { goBack, HOME_OF, startOverAt } from '@/utils/routes';
import { CompanyCard } from './CompanyCard';
import { openPartner, WAYS } from './paths';

const goHome = (side: Side) => startOverAt(HOME_OF[side]);

/** Asks a company for a link, having found it in the directory or opened its company link. */
export function RequestScreen({ by, value }: { by: 'id' | 'code'; value: string }) {
  const { t } = useTranslation('partners');
  const query = useDirectoryEntry(by, value);
  return (
    <Screen title={t('request.title')}>
      {query.goneBecause ? (
        <EmptyState
          icon="link-off"
          title={t('connect.gone')}
          message={query.goneBecause}
          action={{ ...WAYS.find, label: t('ways.find') }}
        />
      ) : (
        <QueryState query={query}>
          {(entry) => <RequestForm entry={entry} onSent={by === 'id' ? goBack : goHome} />}
        </QueryState>
      )}
    </Screen>
  );
}

function RequestForm({ entry, onSent }: { entry: DirectoryEntry; onSent: (side: Side) => void }) {
  const { t } = useTranslation('partners');
  const isAdmin = useIsAdmin();
  const { control, submit, submitting, message, side, setSide, standing, isOwn } = useLinkRequest(
    entry,
    useSideParam('as', useSide()),
    onSent,
  );
  const company = <CompanyCard company={entry} showVat />;

  if (isOwn || !isAdmin) {
    return (
      <>
        {company}
        <Notice message={t(isOwn ? 'connect.own' : 'connect.askAdmin')} />
      </>
    );
  }
  return (
    <>
      {company}
      <FieldFrame label={t('request.side')} hint={standing === 'active' ? undefined : t(`request.effect.${side}`)}>
        <Segmented
          label={t('request.side')}
          options={SIDES.map((value) => ({ value, label: t(`request.as.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      </FieldFrame>
      {standing === 'active' || standing === 'sent' ? (
        <>
          <Notice
            tone="success"
            message={t(`link.done.${standing === 'sent' ? 'requested' : 'active'}`, { name: entry.name })}
          />
          <Button label={t('request.seePartner')} onPress={() => openPartner(entry.id, side)} />
        </>
      ) : (
        <>
          {standing === 'incoming' ? (
            <Notice message={t('request.crosses')} />
          ) : (
            <TextField
              control={control}
              name="message"
              label={t('request.message')}
              hint={t('request.messageHint')}
              multiline
            />
          )}
          <FormActions submitLabel={t('request.send')} onSubmit={submit} busy={submitting} error={message} />
        </>
      )}
    </>
  );
}
