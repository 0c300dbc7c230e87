import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  /** A LinkButton or a count at the end of the line. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={[styles.header, !action && styles.headerWithoutAction]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  headerWithoutAction: { paddingTop: spacing.sm },
});
