import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

interface IllustratedHeadingProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** A centered title and subtitle below the children: an illustration or an avatar. */
export function IllustratedHeading({
  title,
  subtitle,
  children,
}: IllustratedHeadingProps) {
  return (
    <Column gap="md" style={styles.heading}>
      <Column centered>{children}</Column>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
