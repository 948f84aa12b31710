import { SIDES, type Side } from '@fruit/domain/accounts/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/layout/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { RoleBadge } from '@/components/team/RoleBadge';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { useUnreadCount } from '@/hooks/activity/useUnread';
import { useCompany, useMember } from '@/hooks/session';
import { useSession } from '@/stores/session';
import { HOME_OF, startOverAt } from '@/utils/routes';

export function MoreMenu({ side }: { side: Side }) {
  const { t } = useTranslation(['settings', 'common', 'company']);
  const member = useMember();
  const company = useCompany();
  const countUnread = useUnreadCount();
  const otherTeamsInviting = useSession((session) => session.invites.length);
  const sides = SIDES.map((value) => ({
    value,
    label: t(`common:sides.${value}`),
    count: value === side ? 0 : countUnread(value),
  }));
  const open = (path: string) => () => router.push(path);

  return (
    <Screen>
      <Card title={company.name} subtitle={member.displayName} badge={<RoleBadge role={member.role} />}>
        {member.role === 'admin' && (
          <Segmented
            label={t('more.side')}
            options={sides}
            value={side}
            onChange={(chosen) => startOverAt(HOME_OF[chosen])}
          />
        )}
      </Card>
      <Section title={t('more.trade')}>
        <MenuRow
          icon="forum"
          label={t('more.negotiations')}
          count={countUnread(side, ['thread'])}
          onPress={open('/threads')}
        />
        <MenuRow
          icon="gavel"
          label={t('more.tenders')}
          count={countUnread(side, ['tender'])}
          onPress={open('/tenders')}
        />
        {side === 'supplier' && (
          <MenuRow icon="verified" label={t('more.certificates')} onPress={open('/certificates')} />
        )}
        <MenuRow
          icon="handshake"
          label={t('more.partners')}
          count={countUnread(undefined, ['link'])}
          onPress={open('/partners')}
        />
      </Section>
      <Section title={t('more.company')}>
        <MenuRow icon="groups" label={t('more.team')} count={otherTeamsInviting} onPress={open('/team')} />
        <MenuRow icon="business" label={t('company:profile.title')} onPress={open('/company')} />
      </Section>
      <Section title={t('more.you')}>
        <MenuRow icon="download" label={t('more.downloads')} onPress={open('/certificates/downloads')} />
        <MenuRow icon="settings" label={t('title')} onPress={open('/settings')} />
      </Section>
    </Screen>
  );
}
