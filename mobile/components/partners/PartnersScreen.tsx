import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { Toggle } from '@/components/form/Toggle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { usePartnerTabs, type PartnerItem } from '@/hooks/partners/usePartnerTabs';
import { useIsAdmin, useMember } from '@/hooks/session';
import { LinkCard } from './LinkCard';
import { ReceivedInvitationCard } from './ReceivedInvitationCard';
import { SentInvitationCard } from './SentInvitationCard';
import { PartnerTabs } from './PartnerTabs';
import { WAYS } from './paths';

const WAY_OUT_OF_EMPTY = { active: 'invite', incoming: 'share', sent: 'find', invited: 'invite' } as const;

export function PartnersScreen() {
  const { t } = useTranslation('partners');
  const isAdmin = useIsAdmin();
  const { email } = useMember();
  const { tab, setTab, counts, items, former, missesInvitation, isLastInvitation, query } = usePartnerTabs();
  const ways = isAdmin ? (['find', 'invite', 'share'] as const) : (['find', 'share'] as const);
  const wayOut = WAY_OUT_OF_EMPTY[tab];

  function renderItem({ kind, record }: PartnerItem) {
    if (kind === 'link') return <LinkCard link={record} />;
    if (kind === 'sent') return <SentInvitationCard key={record.id} invitation={record} />;
    return <ReceivedInvitationCard key={record.id} invitation={record} isLast={isLastInvitation} />;
  }

  const header = (
    <>
      {missesInvitation && <Notice tone="warning" message={t('invitation.notHere', { email })} />}
      <Row align="stretch">
        {ways.map((way) => (
          <Button key={way} {...WAYS[way]} compact flex={1} variant="outline" label={t(`ways.${way}Short`)} />
        ))}
      </Row>
      <PartnerTabs counts={counts} tab={tab} onChange={setTab} />
      {!isAdmin && <IconRow icon="info" color="secondary" text={t('adminsOnly')} />}
    </>
  );
  return (
    <Screen scroll={false} title={t('title')}>
      <DataList
        grid
        query={query}
        items={items}
        keyOf={({ record }) => record.id}
        renderItem={renderItem}
        header={header}
        footer={
          former.count > 0 && (
            <Toggle label={`${t('former')} (${former.count})`} value={former.shown} onChange={former.show} />
          )
        }
        empty={{
          icon: 'handshake',
          title: t(`empty.${tab}.title`),
          message: t(`empty.${tab}.message`),
          action: isAdmin ? { ...WAYS[wayOut], label: t(`ways.${wayOut}`) } : undefined,
        }}
      />
    </Screen>
  );
}
