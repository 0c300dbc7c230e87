import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

interface MenuRowProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  description?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  description,
  value,
  isDestructive,
}: MenuRowProps) {
  const color = isDestructive ? 'error' : 'textPrimary';
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Icon icon={icon} color={color} size={22} />
      <Column fill>
        <Text variant="button" weight="regular" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {value ? <Text color="textSecondary">{value}</Text> : null}
      {isDestructive ? null : (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
});
