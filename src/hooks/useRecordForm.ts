import { useState } from 'react';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import { useRuntime } from '../context/runtimeContext';

export interface RecordFormOptions<Input, Output> {
  /** Called for each validation, so that checks against the clock use the current time. */
  createSchema(): z.ZodType<Output, z.ZodTypeDef, Input>;
  createDefaults(recordId: string): NoInfer<DefaultValues<Input>>;
  /** The record being edited. */
  record?: { id: string };
}

function trimStrings<Values extends FieldValues>(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  ) as Values;
}

/** Sets up a form and the id that it saves to. */
export function useRecordForm<Input extends FieldValues, Output>({
  createSchema,
  createDefaults,
  record,
}: RecordFormOptions<Input, Output>) {
  const { createId } = useRuntime();
  const [id] = useState(() => record?.id ?? createId());
  const form = useForm<Input, unknown, Output>({
    defaultValues: createDefaults(id),
    resolver: (values, context, options) =>
      standardSchemaResolver<Input, unknown, Output>(createSchema())(
        trimStrings(values),
        context,
        options,
      ),
  });
  return { form, id };
}

/** Saves a valid form and marks its current values as unchanged. An invalid form shows its errors. */
export function saveWithoutClosing<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<void>,
): Promise<unknown> {
  const typedValues = form.getValues();
  return form.handleSubmit(async values => {
    await saveValues(values);
    form.reset(typedValues, { keepValues: true });
  })();
}
