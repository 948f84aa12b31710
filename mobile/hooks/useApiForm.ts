import { checkInput } from '@fruit/domain/validation';
import { useEffect, useRef, useState } from 'react';
import { get, set, useForm, type DefaultValues, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, errorMessage, type FailureCode } from '@/services/api-error';
import type { Question } from '@/stores/confirm';
import { withNumbers } from '@/utils/form-input';
import { issueText } from '@/utils/issues';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useLeaveGuard } from './useLeaveGuard';

interface ApiFormOptions<Values extends FieldValues, Schema extends z.ZodType, Result> {
  /** The domain schema that the route also applies. */
  schema: Schema;
  defaultValues: Values;
  /** Shapes the form's values into the schema's input, where they differ. Runs before `numbers` are read. */
  toInput?: (values: Values) => unknown;
  /** Dotted paths in that input whose text is a number; `*` stands for any index. */
  numbers?: readonly string[];
  /** What a number left blank becomes. */
  blankNumber?: null;
  /** Refusals of the whole request that belong beside one field. */
  fieldOfCode?: Partial<Record<FailureCode, Path<Values>>>;
  /** False where leaving loses nothing worth a question. */
  askBeforeLeaving?: boolean;
  /** Gives a question of the form's own where leaving is a risk even with nothing typed. */
  leaveQuestion?: (isSubmitting: boolean) => Question | undefined;
  /** Keeps one key whatever is typed, so that a correction after a lost answer cannot create a second record. */
  createsOnce?: boolean;
  submit: (body: z.output<Schema>, request: { idempotencyKey: string; values: Values }) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** Navigates after a success, unless the user has left meanwhile. */
  leave?: (result: Result) => void;
  /** Returns true when it has told the user itself. */
  onError?: (error: unknown) => unknown;
}

/** Every form of the app: checks input as the server does, sends it once, and keeps it whatever goes wrong. */
export function useApiForm<Values extends FieldValues, Schema extends z.ZodType, Result>(
  options: ApiFormOptions<Values, Schema, Result>,
) {
  const { schema, toInput, numbers = [], blankNumber, askBeforeLeaving = true } = options;
  const [message, setMessage] = useState<string>();
  const sending = useRef(false);
  const { keyFor, forgetKeys } = useIdempotencyKey();

  function check(values: Values) {
    const typed = withNumbers(toInput ? toInput(values) : values, numbers, blankNumber);
    const { data, issues } = checkInput(schema, typed.input);
    const texts = Object.entries({ ...issues, ...typed.issues }).map(([name, issue]) => [name, issueText(issue)]);
    return { body: data as z.output<Schema>, problems: Object.fromEntries(texts) as Record<string, string> };
  }

  const form = useForm<Values>({
    defaultValues: options.defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const errors = {};
      for (const [name, text] of Object.entries(check(values).problems)) {
        if (hasField(values, name)) set(errors, name, { type: 'check', message: text });
      }
      return { values, errors };
    },
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const unsaved = askBeforeLeaving && isDirty;
  const question = options.leaveQuestion?.(isSubmitting);
  const leaveGuard = useLeaveGuard(unsaved || question !== undefined, question);

  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  useEffect(() => form.watch((_values, { type }) => type === 'change' && setMessage(undefined)).unsubscribe, [form]);

  /** Puts each text beside its field. One that has no field here becomes the form's message. */
  function showProblems(problems: Record<string, string>) {
    const values = form.getValues();
    const entries = Object.entries(problems);
    for (const [name, text] of entries) {
      if (hasField(values, name)) form.setError(name as Path<Values>, { type: 'refused', message: text });
    }
    setMessage(entries.find(([name]) => !hasField(values, name))?.[1] ?? summaryFor(values));
  }

  function showFailure(error: unknown) {
    if (options.onError?.(error) === true) return;
    if (!(error instanceof ApiError)) return setMessage(errorMessage(error));
    const name = options.fieldOfCode?.[error.code];
    if (name) showProblems({ [name]: errorMessage(error) });
    else if (Object.keys(error.fields).length > 0) showProblems(error.fields);
    else setMessage(errorMessage(error));
  }

  async function send() {
    const values = form.getValues();
    const { body, problems } = check(values);
    if (Object.keys(problems).length > 0) return showProblems(problems);
    let result: Result;
    try {
      result = await options.submit(body, { idempotencyKey: keyFor(options.createsOnce ? null : body), values });
    } catch (error) {
      return showFailure(error);
    }
    forgetKeys();
    leaveGuard.release();
    form.reset(values, { keepValues: true });
    options.onSuccess?.(result);
    if (isOpen.current) options.leave?.(result);
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setMessage(undefined);
    await form
      .handleSubmit(send, send)()
      .finally(() => (sending.current = false));
  }

  /** Spreads into a control that is not bound by `control` and `name`. */
  function field<Name extends Path<Values>>(name: Name) {
    return {
      value: form.watch(name),
      error: (get(errors, name) as { message?: string } | undefined)?.message,
      onChange: (value: PathValue<Values, Name>) => {
        form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
        setMessage(undefined);
      },
    };
  }

  return { form, control: form.control, field, submit, submitting: isSubmitting, unsaved, message, setMessage };
}

const hasField = (values: FieldValues, name: string) =>
  name !== '' && (name in values || get(values, name) !== undefined);

/** In a long form the marked field may be off the screen. */
const summaryFor = (values: FieldValues) =>
  Object.keys(values).length > 3 ? issueText({ code: 'invalid_input' }) : undefined;
