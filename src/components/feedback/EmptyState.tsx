import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntranceStyle } from '../../hooks/useEntranceStyle';
import { spacing, type Tone } from '../../themes';
import { Button, type ButtonProps } from '../buttons/Button';
import { DoorwayIllustration } from '../icons/DoorwayIllustration';
import type { IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: IconComponent;
  /** One sentence that says why there is nothing to show. */
  message: string;
  action?: ButtonProps;
  tone?: Tone;
}

export function EmptyState({
  icon,
  message,
  action,
  tone = 'accentText',
}: EmptyStateProps) {
  return (
    <Animated.View style={[styles.container, useEntranceStyle()]}>
      <DoorwayIllustration icon={icon} tone={tone} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action ? <Button variant="secondary" size="small" {...action} /> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
