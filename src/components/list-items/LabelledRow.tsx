import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../buttons/Touchable';

interface LabelledRowProps extends PropsWithChildren {
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** A row that a screen reader reads as one element. With `onPress` it is a button. */
export function LabelledRow({
  accessibilityLabel,
  onPress,
  ...props
}: LabelledRowProps) {
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      radius="badge"
      onPress={onPress}
      {...props}
    />
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} {...props} />
  );
}
