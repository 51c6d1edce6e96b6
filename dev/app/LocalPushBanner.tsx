import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Logo, Row, Text } from '@/components';
import { useIsOnline } from '@/store/hooks';
import { spacing } from '@/theme';

const POLL_INTERVAL_MS = 2000;

/** Shows what the local PushGateway was sent, as a phone would show a push notification. */
export function LocalPushBanner({ queueUrl }: { queueUrl: string }) {
  const [texts, setTexts] = useState<string[]>([]);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    async function pollQueue() {
      const response = await fetch(queueUrl).catch(() => null);
      const notifications = ((await response?.json()) ?? []) as { text: string }[];
      for (const { text } of notifications) setTexts((queued) => [...queued, text]);
    }
    const timer = setInterval(() => void pollQueue(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setTexts([]);
    };
  }, [queueUrl, isOnline]);

  if (texts.length === 0) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Card padding="md">
        <Row gap="md">
          <Logo size={36} />
          <Text grow>{texts[0]}</Text>
          <IconButton icon="close" label="Dismiss" onPress={() => setTexts(texts.slice(1))} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
