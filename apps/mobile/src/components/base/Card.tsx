import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, useColors, type Spacing, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  padding?: Spacing;
  gap?: Spacing;
  grow?: boolean;
  onPress?: () => void;
}

export function Card({
  tone,
  padding = 'lg',
  gap = 'md',
  grow,
  onPress,
  children,
}: PropsWithChildren<CardProps>) {
  const colors = useColors();
  const style = [
    useStyles().card,
    { padding: spacing[padding], gap: spacing[gap] },
    tone && { backgroundColor: colors[tone].tint, borderColor: colors[tone].border },
    grow && { flex: 1 },
  ];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
}));
