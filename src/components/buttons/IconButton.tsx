import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../themes';
import { Icon, type IconComponent } from '../icons/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  size = 22,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      radius="full"
      style={styles.button}
      onPress={onPress}
    >
      <Icon
        icon={icon}
        color={disabled ? 'textSecondary' : color}
        size={size}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
