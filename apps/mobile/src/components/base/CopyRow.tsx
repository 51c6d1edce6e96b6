import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

const CONFIRMATION_MS = 2000;
const MAX_LARGE_TEXT_LENGTH = 26;

export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Row gap="none" style={styles.row}>
      <Column grow>
        <Text variant="caption" tone="neutral">
          {label}
        </Text>
        <Text variant={value.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'action'} selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? t('common.copied') : t('common.copy', { label })}
        tone="green"
        onPress={() => void setStringAsync(value).then(setIsCopied)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, marginRight: -spacing.sm },
});
