import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import Ripple from 'react-native-material-ripple';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radii, useTheme } from '../../themes';

export interface TouchableProps
  extends
    PropsWithChildren,
    Pick<
      ViewProps,
      | 'role'
      | 'aria-label'
      | 'aria-checked'
      | 'aria-selected'
      | 'aria-expanded'
      | 'aria-busy'
      | 'hitSlop'
    > {
  onPress(): void;
  disabled?: boolean;
  /** Rounds both the view and its ripple. */
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button with a ripple. Its children cannot be pressed separately. */
export function Touchable({
  onPress,
  role = 'button',
  radius = 'card',
  style,
  ...props
}: TouchableProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Ripple
      role={role}
      rippleColor={colors.textPrimary}
      rippleOpacity={isMotionReduced ? 0 : 0.2}
      rippleDuration={MOTION_DURATION_MS}
      rippleContainerBorderRadius={radii[radius]}
      style={[{ borderRadius: radii[radius] }, style]}
      onPress={() => onPress()}
      {...props}
    />
  );
}
