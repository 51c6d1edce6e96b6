import { problemOf } from '@lowtide/contract';
import {
  useForm,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { describeError, parseError } from '@/i18n/errors';

export interface SchemaFormOptions<Values extends FieldValues, Output> {
  /** One of the contract's input schemas, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  /** When these change, the fields that the user has not edited follow them. */
  defaultValues: Values;
  onSubmit: (output: Output) => Promise<unknown>;
}

/** What a submit button needs from a form. */
export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
}

export type SchemaForm<Values extends FieldValues> = ReturnType<
  typeof useSchemaForm<Values, unknown>
>;

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  const { t } = useTranslation();

  const getSchema = (values: Values) => (typeof schema === 'function' ? schema(values) : schema);

  const form = useForm<Values>({
    values: defaultValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver(values) {
      const { error } = getSchema(values).safeParse(values);
      if (!error) return { values, errors: {} };
      const fieldErrors = error.issues.map((issue) => {
        const problem = problemOf(issue);
        return [
          issue.path.join('.'),
          { type: problem.kind, message: t(`problems.${problem.kind}`, { replace: problem }) },
        ];
      });
      return { values: {}, errors: Object.fromEntries(fieldErrors) as FieldErrors<Values> };
    },
  });

  const submitValidValues = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    try {
      await onSubmit(getSchema(values).parse(values));
    } catch (error) {
      const fieldName = Object.keys(parseError(error).fields ?? {}).find((name) => name in values);
      form.setError((fieldName as Path<Values> | undefined) ?? 'root', {
        message: describeError(t, error),
      });
    }
  });

  const { isSubmitting, isSubmitted, isDirty, errors } = form.formState;
  function submitForm() {
    if (!isSubmitting) void submitValidValues();
  }

  const resetForm = (values = defaultValues) =>
    form.reset(values, { keepDirtyValues: false, keepErrors: false, keepIsSubmitted: false });

  /** Sets `values` as if the user had entered them. */
  function fillFields(values: Partial<Values>) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    }
  }

  return {
    ...form,
    submitForm,
    resetForm,
    fillFields,
    isSubmitting,
    isDirty,
    formError: errors.root?.message,
  };
}
