import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { Avatar } from './Avatar';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  detail?: string;
}

/** An avatar with a name and a detail line. The children, such as a badge or a button, follow them. */
export function PersonRow({ name, detail, children }: PersonRowProps) {
  return (
    <Row style={styles.row}>
      <Avatar name={name} />
      <Column fill>
        <Text weight="medium" numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: spacing.sm },
});
