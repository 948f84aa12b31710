import type { Contact } from '@fruit/domain/supplier-cards/schema';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { showToast } from '@/stores/toast';
import { mailUrl, telUrl } from '@/utils/contact-links';

/** A person to call or write to with one tap. `brief` leaves out the number and the address. */
export function ContactRow({ contact, brief }: { contact: Contact; brief?: boolean }) {
  const { t } = useTranslation('supplierCards');
  const { name, role, phone, email } = contact;
  const open = (url: string) => () => Linking.openURL(url).catch(() => showToast(t('noApp'), 'danger'));
  return (
    <Row gap="none" grow={brief}>
      <Stack gap="none" grow>
        <AppText variant="label" numberOfLines={brief ? 1 : undefined}>
          {name}
          {role !== '' && <AppText variant="small" color="secondary">{` · ${role}`}</AppText>}
        </AppText>
        {!brief &&
          [phone, email].filter(Boolean).map((text) => (
            <AppText key={text} variant="small" color="secondary" selectable>
              {text}
            </AppText>
          ))}
      </Stack>
      {email !== '' && (
        <IconButton icon="mail" tone="accent" label={t('mail', { name })} onPress={open(mailUrl(email))} />
      )}
      {phone !== '' && (
        <IconButton icon="call" tone="success" label={t('call', { name })} onPress={open(telUrl(phone))} />
      )}
    </Row>
  );
}
