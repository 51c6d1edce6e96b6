/** The loading, empty and error states that every screen shares. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/i18n/errors';
import { createStyles, radii, spacing, type Tone } from '@/theme';
import { Button, type ButtonProps } from '../base/Button';
import { IconTile, type IconName } from '../base/Icon';
import { Column } from '../base/layout';
import { Text } from '../base/Text';
import { ScreenBody } from './Screen';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, text, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.emptyState}>
      <IconTile name={icon} tone={tone} size={88} />
      <Column gap="sm" style={styles.message}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="lead" tone="neutral" align="center">
          {text}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

/** Placeholder blocks with the given `heights`. */
export function Skeleton({ heights = [200, 88, 160] }: { heights?: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

interface QueryResult {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Query extends QueryResult> {
  query: Query;
  skeletonHeights?: number[];
  children: (data: NonNullable<Query['currentData']>) => ReactNode;
}

/** Renders `children` whenever there is data, even if the last refetch failed. */
export function QueryBoundary<Query extends QueryResult>({
  query,
  skeletonHeights,
  children,
}: QueryBoundaryProps<Query>) {
  const { t } = useTranslation();
  if (query.currentData != null) return children(query.currentData);
  return (
    <ScreenBody>
      {query.error && !query.isFetching ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('common.loadFailed')}
          text={describeError(t, query.error)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => void query.refetch(),
          }}
        />
      ) : (
        <Skeleton heights={skeletonHeights} />
      )}
    </ScreenBody>
  );
}

const useStyles = createStyles((colors) => ({
  emptyState: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  message: { alignSelf: 'stretch' },
  block: { borderRadius: radii.lg, backgroundColor: colors.border, opacity: 0.6 },
}));
