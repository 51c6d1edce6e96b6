import type { MonthTotal } from '@lowtide/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorNotice, Notice, Skeleton, useBottomInset } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useGetSessionsInfiniteQuery } from '@/store/api/sessions-api';
import { spacing } from '@/theme';
import { buildListItems } from './list-items';
import { MonthHeader } from './MonthHeader';
import { SessionRow } from './SessionRow';

interface SessionListProps extends LocationProps {
  carId: string | undefined;
  month: string | undefined;
  totals: MonthTotal[];
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function SessionList({
  location,
  carId,
  month,
  totals,
  header,
  onRefresh,
}: SessionListProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { currentData, error, hasNextPage, fetchNextPage, refetch } = useGetSessionsInfiniteQuery({
    locationId: location.id,
    carId,
    month,
  });

  const items = useMemo(
    () => buildListItems(currentData?.pages.flatMap((page) => page.items) ?? [], totals),
    [currentData, totals],
  );
  const monthIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === 'month' ? index : [])),
    [items],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([refetch({ refetchCachedPages: false }), onRefresh()]);
    setIsRefreshing(false);
  }

  function renderFooter() {
    if (error)
      return (
        <ErrorNotice
          error={error}
          onRetry={() => void (hasNextPage ? fetchNextPage() : refetch())}
        />
      );
    if (!currentData || hasNextPage) return <Skeleton heights={[56, 56, 56]} />;
    return items.length === 0 && <Notice text={t('sessions.noMatches')} />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <MonthHeader
            key={item.month}
            location={location}
            carId={carId}
            month={item.month}
            totals={item.totals}
          />
        ) : (
          <SessionRow session={item.session} isFirst={item.isFirst} isLast={item.isLast} />
        )
      }
      stickyHeaderIndices={monthIndices}
      stickyHeaderConfig={{ useNativeDriver: Platform.OS !== 'web' }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{renderFooter()}</View>
      }
      onEndReached={() => hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
