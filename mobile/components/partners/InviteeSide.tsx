import type { Side } from '@fruit/domain/accounts/roles';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Segmented } from '@/components/ui/Segmented';

const INVITEE_SIDES = ['supplier', 'buyer'] as const;

/** Chooses between suppliers and customers. */
export function InviteeSide({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Side;
  onChange: (side: Side) => void;
}) {
  const { t } = useTranslation('partners');
  const options = INVITEE_SIDES.map((side) => ({ value: side, label: t(`invite.as.${side}`) }));
  return (
    <FieldFrame label={label}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
