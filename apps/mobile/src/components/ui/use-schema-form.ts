import type { AnyFormApi } from '@tanstack/react-form';
import type { z } from 'zod';
import type { Problem } from './use-attempts';
import { revalidateLogic, useField, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useAttempts } from './use-attempts';

export type SchemaForm<Values> = {
  api: AnyFormApi;
  defaults: Values;
  /** Why the last submission failed, until something is edited. */
  problem: Problem | undefined;
  busy: boolean;
  edited: boolean;
  /** A submission is under way or got no answer, so nobody may say that nothing was saved. */
  inDoubt: boolean;
  submit: () => void;
  /** Submits, and on success runs this instead of `onDone`. */
  submitThen: (next: () => void) => void;
};

type Options<Values, Parsed> = {
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<Values>;
  /** An error that it throws is shown, beside its `field` if the form has that. */
  onSubmit: (parsed: Parsed) => unknown;
  /** If a repeat is refused after a lost answer: succeeds in its place if the first try went through. */
  findOut?: (parsed: Parsed) => Promise<unknown>;
  /** Submitting changes nothing on the server. */
  harmless?: boolean;
  onDone?: () => void;
};

/** Checks on submit, and from then on with each edit. What was typed stays, whatever fails. */
export function useSchemaForm<Values extends object, Parsed>(options: Options<Values, Parsed>): SchemaForm<Values> {
  const { schema, defaults: initial, onSubmit, findOut, harmless, onDone } = options;
  const { attempt, unanswered } = useAttempts({ harmless });
  const [defaults] = useState(initial);
  const [failure, setFailure] = useState<{ problem: Problem; values: Values }>();
  const api = useForm({
    defaultValues: defaults,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: {} as { next?: () => void },
    async onSubmit({ value: values, meta }) {
      setFailure(undefined);
      const problem = await attempt({
        send: () => onSubmit(schema.parse(values)),
        findOut: findOut && (() => findOut(schema.parse(values))),
        onDone: meta.next ?? onDone,
      });
      setFailure(problem && { problem, values });
    },
  });
  const busy = useStore(api.store, state => state.isSubmitting);
  const edited = useStore(api.store, state => !state.isDefaultValue);
  const problem = useStore(api.store, state => (state.values === failure?.values ? failure.problem : undefined));
  const submitThen = (next?: () => void) => void (busy || api.handleSubmit({ next }));
  const inDoubt = (busy && !harmless) || unanswered;
  return { api: api as AnyFormApi, defaults, problem, busy, edited, inDoubt, submitThen, submit: () => submitThen() };
}

export function useFormField<Values, Name extends keyof Values & string>(form: SchemaForm<Values>, name: Name) {
  const { api, problem } = form;
  const field = useField({ form: api, name });
  const [issue] = field.state.meta.errors as (Problem | undefined)[];
  return {
    value: field.state.value as Values[Name],
    onChange: field.handleChange as (value: Values[Name]) => void,
    error: issue?.message ?? (problem?.field === name ? problem.message : undefined),
  };
}
