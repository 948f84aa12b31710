import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SearchDialog } from '@/components/dialogs/SearchDialog';
import { useBoundField, type BoundFieldProps } from '@/components/form/bound-field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerBox } from '@/components/form/PickerBox';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useCertificates } from '@/hooks/certificates/useCertificates';
import { useUploadDetour } from '@/hooks/certificates/useUploadDetour';
import { useCompany } from '@/hooks/session';
import { formatDate } from '@/utils/dates';
import { ExpiredBadge } from './ExpiredBadge';
import { ListTrouble } from './ListTrouble';

type CertificatesFieldProps<Values extends FieldValues, Output> = Omit<BoundFieldProps<Values, Output>, 'label'> & {
  label?: string;
};

/** Attaches the company's certificates to an offer. Its value is their ids. */
export function CertificatesField<Values extends FieldValues, Output>(props: CertificatesFieldProps<Values, Output>) {
  const { t } = useTranslation(['certificates', 'kit']);
  const { field, invalid, frame } = useBoundField({ label: t('title'), ...props });
  const query = useCertificates(useCompany().id);
  const [isChoosing, setChoosing] = useState(false);
  const chosenIds: string[] = field.value ?? [];
  const openUpload = useUploadDetour(({ id }) => field.onChange([...chosenIds, id]));
  const own = query.data ?? [];
  const attached = chosenIds.flatMap((id) => own.find((each) => each.id === id) ?? []);
  // Going by the list also drops the id of a certificate that has since been removed.
  const attachedIds = attached.map(({ id }) => id);
  const options = own
    .filter(({ id }) => !chosenIds.includes(id))
    .map(({ id, title, type, expiresAt }) => ({
      value: id,
      label: title,
      detail: [t(`types.${type}`), expiresAt && t('validUntil', { date: formatDate(expiresAt) })]
        .filter(Boolean)
        .join(' · '),
    }));

  function uploadNew() {
    setChoosing(false);
    openUpload();
  }

  return (
    <FieldFrame {...frame}>
      {attached.map((certificate) => (
        <Row key={certificate.id}>
          <Icon name="verified" />
          <AppText grow>{certificate.title}</AppText>
          <ExpiredBadge certificate={certificate} />
          <IconButton
            icon="close"
            color="secondary"
            label={t('kit:remove', { label: certificate.title })}
            disabled={props.disabled}
            onPress={() => field.onChange(attachedIds.filter((id) => id !== certificate.id))}
          />
        </Row>
      ))}
      {query.data ? (
        <PickerBox
          label={t('attach')}
          placeholder={options.length > 0 ? t('attach') : t('upload')}
          icon="attach-file"
          invalid={invalid}
          disabled={props.disabled}
          onPress={options.length > 0 ? () => setChoosing(true) : uploadNew}
        />
      ) : (
        <ListTrouble query={query} />
      )}
      <SearchDialog
        visible={isChoosing}
        title={t('attach')}
        options={options}
        onSelect={(id) => field.onChange([...attachedIds, id])}
        onClose={() => setChoosing(false)}
        footer={() => <Button variant="outline" icon="upload-file" label={t('upload')} onPress={uploadNew} />}
      />
    </FieldFrame>
  );
}
