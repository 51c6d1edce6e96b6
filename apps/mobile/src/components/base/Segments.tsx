import { createStyles, radii, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { Text } from './Text';

const MAX_OPTIONS_IN_ONE_ROW = 3;

/** A segmented control. With many options it has two columns, so that none is off screen. */
export function Segments<Value>(props: RadioGroupProps<Value>) {
  const styles = useStyles();
  const flexBasis = props.options.length > MAX_OPTIONS_IN_ONE_ROW ? '40%' : 0;
  return (
    <RadioGroup
      {...props}
      style={styles.track}
      getOptionStyle={({ isSelected }) => [
        styles.segment,
        { flexBasis },
        isSelected && styles.selected,
      ]}
      renderOption={({ icon, tone, label }, { isSelected }) => (
        <>
          {icon && <Icon name={icon} size={14} tone={tone} />}
          <Text variant="label" tone={isSelected ? 'green' : 'neutral'} numberOfLines={1}>
            {label}
          </Text>
        </>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.green.tint },
}));
