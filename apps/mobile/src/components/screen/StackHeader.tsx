import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../base/layout';
import { Text } from '../base/Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Replaces the default, which pops the screen. */
  onBack?: () => void;
}

export function StackHeader({ title, subtitle, action, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.header}>
      <Row style={styles.side}>
        {(onBack ?? navigation.canGoBack()) && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </Row>
      <Column style={styles.titles}>
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="overline" tone="green" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row justify="flex-end" style={styles.side}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  side: { flex: 1, minWidth: sizes.header },
  titles: { maxWidth: '66%' },
});
