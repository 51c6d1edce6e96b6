import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { Button } from '../base/Button';
import type { IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet, useSheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren<SheetProps> {
  /** Says what will be lost. */
  text: string;
  confirmLabel: string;
  /** The sheet closes if this resolves, and shows the error if it rejects. */
  onConfirm: () => Promise<unknown>;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet sheet={props.sheet} title={props.title}>
      <Confirmation {...props} />
    </Sheet>
  );
}

/** Unmounts with the sheet, which clears the error of an earlier attempt. */
function Confirmation({ sheet, text, confirmLabel, onConfirm, children }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.unknown(),
    defaultValues: {},
    onSubmit: () => onConfirm().then(sheet.close),
  });
  return (
    <>
      <Text tone="neutral">{text}</Text>
      {children}
      <SubmitButton form={form} label={confirmLabel} tone="red" />
      <Button label={t('common.cancel')} variant="tinted" tone="neutral" onPress={sheet.close} />
    </>
  );
}

type ConfirmButtonProps = Omit<ConfirmSheetProps, 'sheet' | 'confirmLabel'> & {
  label: string;
  icon?: IconName;
};

/** A destructive action that asks for confirmation first. */
export function ConfirmButton({ label, icon = 'trash-outline', ...props }: ConfirmButtonProps) {
  const sheet = useSheet();
  return (
    <>
      <Button variant="plain" tone="red" icon={icon} label={label} onPress={sheet.open} />
      <ConfirmSheet {...props} sheet={sheet} confirmLabel={label} />
    </>
  );
}
