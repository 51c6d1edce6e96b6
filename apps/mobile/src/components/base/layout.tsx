import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useColors, type Spacing } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Column({ gap = 'none', align, justify, grow, style, ...props }: FlexProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} gap={gap} align={align} style={[direction, style]} />;
}

/** Lays out `children` side by side, in equal widths. */
export function EqualColumns({ children }: PropsWithChildren) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

export function DividedList({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
