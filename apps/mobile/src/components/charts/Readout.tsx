import { Text } from '../base/Text';

/** The `value` under the user's finger, or `hint` until the chart has been touched. */
export function Readout({ value, hint }: { value: string | undefined; hint: string }) {
  return (
    <Text
      variant={value ? 'tag' : 'caption'}
      tone={value ? undefined : 'neutral'}
      aria-live="polite"
    >
      {value ?? hint}
    </Text>
  );
}
