import { ScrollView } from 'react-native';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { Text } from './Text';

/** A segmented control that scrolls sideways when its options do not fit. */
export function Segments<Value>(props: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <RadioGroup
        {...props}
        style={styles.group}
        getOptionStyle={({ isSelected }) => [styles.segment, isSelected && styles.selected]}
        renderOption={({ icon, tone, label }, { isSelected }) => (
          <>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <Text
              variant="label"
              tone={isSelected ? 'green' : 'neutral'}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </>
        )}
      />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, padding: 1 },
  group: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.md,
  },
  label: { maxWidth: sizes.maxContentWidth / 4 },
  selected: { backgroundColor: colors.green.tint },
}));
