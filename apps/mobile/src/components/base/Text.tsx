import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors, type TextVariant, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `neutral` is muted text. Without a tone, the text has the palette's main color. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone, align, grow, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize > 18 ? 1.2 : MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: tone ? colors[tone].strong : colors.text, textAlign: align },
        { flexShrink: 1, minWidth: 0 },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
