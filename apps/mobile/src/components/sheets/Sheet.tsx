import { BlurView } from 'expo-blur';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing, useColors } from '@/theme';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/layout';
import { Text } from '../base/Text';

export interface SheetState {
  isOpen: boolean;
  close: () => void;
}

export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return { isOpen, open, close: () => setIsOpen(false) };
}

export interface SheetProps {
  sheet: SheetState;
  title: string;
}

/** `isFullHeight` keeps a filtered list from resizing the sheet on every keystroke. */
export function Sheet({
  sheet,
  title,
  isFullHeight,
  closesOnBackdrop = true,
  children,
}: PropsWithChildren<SheetProps & { isFullHeight?: boolean; closesOnBackdrop?: boolean }>) {
  const { t } = useTranslation();
  const { scheme } = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={sheet.isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={sheet.close}
    >
      <BlurView intensity={24} tint={scheme} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + sizes.header }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closesOnBackdrop ? sheet.close : () => Keyboard.dismiss()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <View style={[styles.panel, isFullHeight && styles.fullHeight]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={sheet.close} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
