import { createStyles, opacities, radii, spacing } from '@/theme';
import { IconTile } from './Icon';
import { Row } from './layout';
import type { RadioGroupProps } from './Segments';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceTiles<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected ? styles.selected : disabled && styles.disabled]}
          >
            {option.icon && <IconTile name={option.icon} tone={option.tone} />}
            <Text
              variant="tag"
              align="center"
              tone={isSelected ? 'green' : 'neutral'}
              maxFontSizeMultiplier={1.15}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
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
