import { mergeCards, type Clash } from '@fruit/domain/supplier-cards/merge';
import {
  supplierCardInput,
  type CardContent,
  type Contact,
  type SupplierCard,
} from '@fruit/domain/supplier-cards/schema';
import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { failedWith } from '@/services/api-error';
import { fetchSupplierCard, saveSupplierCard } from '@/services/supplier-cards';
import { showToast } from '@/stores/toast';
import { toInputText } from '@/utils/numbers';
import { goBack } from '@/utils/routes';
import { rememberCard } from './useSupplierCards';

export const BLANK_CONTACT: Contact = { name: '', role: '', phone: '', email: '' };

export interface CardClash {
  theirs: SupplierCard;
  parts: Clash[];
}

const valuesOf = ({ contacts, strategy }: CardContent) => ({
  contacts,
  strategy: {
    targetPricePerKg: toInputText(strategy.targetPricePerKg, 2),
    monthlyVolumeKg: toInputText(strategy.monthlyVolumeKg),
    notes: strategy.notes,
  },
});

const isBlank = (contact: Contact) => Object.values(contact).every((text) => text.trim() === '');

/** When a colleague has saved meanwhile, both edits are joined and saved; where they clash, the form shows both first. */
export function useCardForm(card: SupplierCard) {
  const { t } = useTranslation('supplierCards');
  const base = useRef(card);
  const [clash, setClash] = useState<CardClash>();

  async function saveOver(
    before: SupplierCard,
    mine: CardContent,
  ): Promise<{ saved: SupplierCard; joinedWith?: string | null }> {
    try {
      return { saved: await saveSupplierCard(card.id, { ...mine, expectedUpdatedAt: before.updatedAt }) };
    } catch (error) {
      if (!failedWith(error, 'card_changed')) throw error;
      const theirs = await fetchSupplierCard(card.id);
      const { merged, clashes } = mergeCards({ base: before, mine, theirs });
      // An earlier try went through, and its answer was lost.
      if (JSON.stringify(valuesOf(theirs)) === JSON.stringify(valuesOf(mine))) return { saved: theirs };
      if (clashes.length === 0) return { joinedWith: theirs.updatedByName, ...(await saveOver(theirs, merged)) };
      base.current = theirs;
      rememberCard(theirs);
      form.form.reset(valuesOf(merged), { keepDefaultValues: true });
      setClash({ theirs, parts: clashes });
      throw error;
    }
  }

  const form = useApiForm({
    schema: supplierCardInput,
    defaultValues: valuesOf(card),
    numbers: ['strategy.targetPricePerKg', 'strategy.monthlyVolumeKg'],
    submit: (content) => saveOver(base.current, content),
    onError: (error) => failedWith(error, 'card_changed'),
    onSuccess({ saved, joinedWith }) {
      rememberCard(saved);
      showToast(joinedWith ? t('savedTogether', { name: joinedWith }) : t('saved'));
    },
    leave: goBack,
  });
  const contacts = useFieldArray({ control: form.control, name: 'contacts' });

  function submit() {
    const blanks = form.form.getValues('contacts').flatMap((contact, index) => (isBlank(contact) ? [index] : []));
    if (blanks.length > 0) contacts.remove(blanks);
    return form.submit();
  }

  return { ...form, submit, contacts, clash };
}
