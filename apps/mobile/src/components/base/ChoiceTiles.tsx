import { createStyles, opacities, radii, spacing } from '@/theme';
import { IconTile } from './Icon';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { Text } from './Text';

export function ChoiceTiles<Value>(props: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      getOptionStyle={({ isSelected }) => [
        styles.tile,
        isSelected ? styles.selected : props.disabled && styles.disabled,
      ]}
      renderOption={({ icon, tone, label }, { isSelected }) => (
        <>
          {icon && <IconTile name={icon} tone={tone} />}
          <Text
            variant="tag"
            align="center"
            tone={isSelected ? 'green' : 'neutral'}
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </Text>
        </>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.green.vivid, boxShadow: `0 0 0 1px ${colors.green.vivid}` },
  disabled: { opacity: opacities.disabled },
}));
