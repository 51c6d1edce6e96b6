import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeError } from '@/i18n/errors';
import { radii, sizes, spacing, useColors, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  blue: 'information-circle-outline',
  green: 'checkmark-circle-outline',
  amber: 'warning-outline',
  red: 'alert-circle-outline',
};

export function Notice({
  text,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps) {
  const backgroundColor = useColors()[tone].tint;
  useAnnouncement(tone === 'red' ? text : undefined);
  return (
    <Row role={tone === 'red' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <Text tone={tone} grow style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" tone={tone} {...action} />}
    </Row>
  );
}

/** Shows the error of a query or mutation, or nothing if `error` is undefined. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="red"
      text={describeError(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  text: { paddingVertical: spacing.md },
});
