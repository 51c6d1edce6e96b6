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
  const newestMonth = totals[0]?.month;
  if (totals.every(({ month }) => month === newestMonth)) return null;

  /** Each currency has its own scale. */
  function getBarHeight({ savings, currency }: MonthTotal) {
    const comparable = totals.filter((total) => total.currency === currency);
    const maxSavings = Math.max(0.01, ...comparable.map((total) => total.savings));
    return Math.max(MIN_BAR_HEIGHT, (savings / maxSavings) * MAX_BAR_HEIGHT);
  }

  return (
    <FlatList
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      data={totals}
      windowSize={3}
      keyExtractor={({ month, currency }) => month + currency}
      renderItem={({ item }) => {
        const { month, savings, currency } = item;
        const isSelected = month === (selectedMonth ?? newestMonth);
        const height = getBarHeight(item);
        return (
          <Touchable
            aria-label={`${formatMonth(month)}: ${t('sessions.savedAmount', { amount: formatMoney(savings, currency) })}`}
            onPress={() => onSelectMonth(month === newestMonth ? undefined : month)}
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
