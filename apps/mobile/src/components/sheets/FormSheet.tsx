import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm, type SchemaFormOptions } from '@/hooks/use-schema-form';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Output>
  extends SheetProps, SchemaFormOptions<Values, Output> {
  submitLabel?: string;
  children: (form: { control: Control<Values>; submitForm: () => void }) => ReactNode;
}

/** A small form that closes once `onSubmit` resolves. A tap on the backdrop does not discard it. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
) {
  return (
    <Sheet sheet={props.sheet} title={props.title} closesOnBackdrop={false}>
      <Form {...props} />
    </Sheet>
  );
}

/** Unmounts with the sheet, so that cancelled input cannot be saved later by mistake. */
function Form<Values extends FieldValues, Output>({
  sheet,
  schema,
  defaultValues,
  onSubmit,
  submitLabel,
  children,
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: (output) => onSubmit(output).then(sheet.close),
  });
  return (
    <>
      {children(form)}
      <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
    </>
  );
}
