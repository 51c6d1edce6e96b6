import type { MonthTotal } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text, Touchable } from '@/components';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { createStyles, sizes, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;

export interface MonthSelection {
  /** Undefined means the newest month. */
  selectedMonth: string | undefined;
  onSelectMonth: (month: string | undefined) => void;
}

/** Savings by month, with the newest on the right. `totals` must be newest first. */
export function MonthBars({
  totals,
  timeZone,
  selectedMonth,
  onSelectMonth,
}: MonthSelection & { totals: MonthTotal[]; timeZone: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useNumberFormatters();
  const { formatMonth } = useDateFormatters(timeZone);
  const maxSavings = Math.max(0.01, ...totals.map(({ savings }) => savings));

  return (
    <FlatList
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      data={totals}
      windowSize={3}
      keyExtractor={({ month }) => month}
      renderItem={({ item: { month, savings, currency }, index }) => {
        const isSelected = selectedMonth ? month === selectedMonth : index === 0;
        const height = Math.max(MIN_BAR_HEIGHT, (savings / maxSavings) * MAX_BAR_HEIGHT);
        return (
          <Touchable
            aria-label={`${formatMonth(month)}: ${t('sessions.savedAmount', { amount: formatMoney(savings, currency) })}`}
            onPress={() => onSelectMonth(index === 0 ? undefined : month)}
            style={styles.column}
          >
            <View style={styles.barArea}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            <Text
              variant={isSelected ? 'tag' : 'caption'}
              tone={isSelected ? 'green' : 'neutral'}
              maxFontSizeMultiplier={1.2}
            >
              {formatMonth(month, 'LLL')}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  column: { width: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: spacing.xxl, borderRadius: 6, backgroundColor: colors.green.border },
  selectedBar: { backgroundColor: colors.green.vivid },
}));
