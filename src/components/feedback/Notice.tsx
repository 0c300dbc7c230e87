import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  getTint,
  radii,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface NoticeProps {
  icon: IconComponent;
  tone: Tone;
  message: string;
  onPress?(): void;
}

/** A message on a tinted strip, which can link to its subject. */
export function Notice({ icon, tone, message, onPress }: NoticeProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? message : undefined);
  const content = (
    <Row
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon icon={icon} color={tone} />
      <Column fill>
        <Text variant="label" color={tone}>
          {message}
        </Text>
      </Column>
      {onPress ? <Icon icon={ChevronRight} color={tone} size={18} /> : null}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
