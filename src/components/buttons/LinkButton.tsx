import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
}: LinkButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={styles.link}
      onPress={onPress}
    >
      {icon ? <Icon icon={icon} color="accentText" size={16} /> : null}
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
