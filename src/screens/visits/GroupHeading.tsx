import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { spacing } from '../../themes';

/** Names a day or a year inside a section of visits. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
});
