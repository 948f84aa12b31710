import { otherSide } from '@fruit/domain/accounts/roles';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading } from '@/components/data/Loading';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Stack';
import { useCompanyLink } from '@/hooks/partners/useCompanyLink';
import { useCompany, useIsAdmin, useSide } from '@/hooks/session';
import { useOnline } from '@/stores/connection';
import { makeStyles, useTheme } from '@/styles/theme';
import { InviteeSide } from './InviteeSide';

const QRCode = lazy(() => import('@/components/data/drawings').then((drawings) => ({ default: drawings.QRCode })));

const CODE_SIZE = 216;

export function ShareScreen() {
  const { t } = useTranslation('partners');
  const styles = useStyles();
  const { colors } = useTheme();
  const { name } = useCompany();
  const isAdmin = useIsAdmin();
  const online = useOnline();
  const [side, setSide] = useState(otherSide(useSide()));
  const { query, url, copy, share, replace, replacing } = useCompanyLink(side);

  return (
    <Screen title={t('share.title')}>
      <QueryState query={query}>
        {() => (
          <>
            <InviteeSide label={t('share.for')} value={side} onChange={setSide} />
            <Stack align="center" gap="sm">
              <AppText variant="heading" align="center">
                {name}
              </AppText>
              <View accessible role="img" aria-label={t('share.qr')} style={styles.paper}>
                <Suspense fallback={<Loading small />}>
                  <QRCode value={url} size={CODE_SIZE} color={colors.ink} backgroundColor={colors.paper} />
                </Suspense>
              </View>
              <AppText variant="caption" color="accent" align="center" selectable testID="company-link">
                {url}
              </AppText>
              <AppText variant="small" color="secondary" align="center">
                {t('share.hint')}
              </AppText>
            </Stack>
            <Row gap="md" align="stretch">
              <Button flex={1} variant="outline" icon="content-copy" label={t('share.copy')} onPress={copy} />
              <Button flex={1} icon="share" label={t('share.share')} onPress={share} />
            </Row>
            {isAdmin && (
              <Button
                variant="text"
                compact
                icon="autorenew"
                label={t('share.replace')}
                disabled={!online}
                busy={replacing}
                onPress={replace}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

// Cameras need dark on white with a clear margin, in the dark theme too.
const useStyles = makeStyles(({ colors, space, radius }) => ({
  paper: {
    width: CODE_SIZE + 2 * space.xl,
    height: CODE_SIZE + 2 * space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
