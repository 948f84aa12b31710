import { totalOf } from '@fruit/domain/money';
import { receptionIssues, statusChange } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import type { OrderStep } from '@fruit/domain/orders/status';
import { failsWith } from '@fruit/domain/validation';
import { useApiForm } from '@/hooks/useApiForm';
import { typedNumber } from '@/utils/numbers';
import { takeStep } from './useOrderSteps';

const receptionOf = ({ packages }: Order) =>
  statusChange.required({ acceptedPackages: true }).superRefine((change, context) => {
    for (const [name, { code, params }] of Object.entries(receptionIssues(packages, change))) {
      context.addIssue({ code: 'custom', path: [name], ...failsWith(code, params) });
    }
  });

export function useStepForm(order: Order, step: OrderStep, onDone: () => void) {
  const isReception = step === 'finished';
  const form = useApiForm({
    schema: isReception ? receptionOf(order) : statusChange,
    defaultValues: { acceptedPackages: String(order.packages), note: '', pauseOffer: false },
    toInput: ({ acceptedPackages, note, pauseOffer }) => ({
      status: step,
      note: note.trim() || undefined,
      acceptedPackages: isReception ? acceptedPackages : undefined,
      pauseOffer: pauseOffer || undefined,
    }),
    numbers: ['acceptedPackages'],
    submit: (change) => takeStep(order, change),
    onSuccess: onDone,
  });
  const accepted = typedNumber(form.field('acceptedPackages').value) ?? NaN;
  const isPossible = Number.isInteger(accepted) && accepted >= 0 && accepted <= order.packages;
  return {
    ...form,
    isShort: isPossible && accepted < order.packages,
    finalTotal: isPossible ? totalOf(accepted, order.pricePerPackage) : undefined,
  };
}
