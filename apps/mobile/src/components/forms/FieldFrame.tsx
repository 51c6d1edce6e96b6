import type { PropsWithChildren } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { Column } from '../base/layout';
import { Text } from '../base/Text';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  readOnly?: boolean;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<{ label: string; hint?: string; error?: string }>) {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {message !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'red' : 'neutral'}>
          {message}
        </Text>
      )}
    </Column>
  );
}

export function useInputBoxStyle(state: {
  isFocused?: boolean;
  isInvalid: boolean;
  readOnly?: boolean;
}) {
  const styles = useStyles();
  return [
    styles.box,
    state.isFocused && styles.focused,
    state.isInvalid && styles.invalid,
    state.readOnly && styles.readOnly,
  ];
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.neutral.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.green.strong, boxShadow: `0 0 0 3px ${colors.green.tint}` },
  invalid: { borderColor: colors.red.strong, boxShadow: `0 0 0 3px ${colors.red.tint}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.inset },
}));
