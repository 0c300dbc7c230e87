import { useState, type PropsWithChildren } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { radii } from '../../themes';
import { Ripple } from './Ripple';

interface TouchableProps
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
  children,
  ...props
}: TouchableProps) {
  const [rippleCenter, setRippleCenter] = useState<{
    left: number;
    top: number;
  } | null>(null);
  const borderRadius = radii[radius];

  const handlePress = ({ nativeEvent }: GestureResponderEvent) => {
    // A screen reader's activation has no location.
    const { locationX = 0, locationY = 0 } = nativeEvent;
    setRippleCenter({ left: locationX, top: locationY });
    onPress();
  };

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.touchable,
        { borderRadius },
        style,
        pressed && styles.pressed,
      ]}
      onPress={handlePress}
      {...props}
    >
      {children}
      {rippleCenter ? (
        <Ripple
          center={rippleCenter}
          borderRadius={borderRadius}
          onEnd={() => setRippleCenter(null)}
        />
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.8 },
});
