import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';
import { LabelledRow } from './LabelledRow';

interface DetailRowProps {
  icon: IconComponent;
  label: string;
  value: string;
  /** Makes the value a link. */
  onPress?(): void;
}

/** A labelled value in a ListCard. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps) {
  return (
    <LabelledRow
      accessibilityLabel={`${label}: ${value}`}
      style={styles.row}
      onPress={onPress}
    >
      <Icon icon={icon} color="textSecondary" size={18} />
      <View style={styles.texts}>
        <Text color="textSecondary">{label}</Text>
        <Text weight="medium" color={onPress ? 'accentText' : 'textPrimary'}>
          {value}
        </Text>
      </View>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  // A value that does not fit beside its label wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
