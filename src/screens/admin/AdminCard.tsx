import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  type IconComponent,
} from '../../components';
import { getTint, radii, spacing, useTheme } from '../../themes';

export const ADMIN_CARD_HEIGHT = 73;

interface AdminCardProps {
  icon: IconComponent;
  title: string;
  detail?: string;
  isDeactivated?: boolean;
  onPress(): void;
}

/** The card of a menu item, a room or a purpose. */
export function AdminCard({
  icon,
  title,
  detail,
  isDeactivated,
  onPress,
}: AdminCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = isDeactivated ? 'textSecondary' : 'accentText';
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <View
            style={[styles.icon, { backgroundColor: getTint(colors[tone]) }]}
          >
            <Icon icon={icon} color={tone} size={22} />
          </View>
          <Column fill>
            <View style={styles.titleRow}>
              <Text variant="button" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              {isDeactivated ? (
                <Badge label={t('admin.deactivated')} tone={tone} />
              ) : null}
            </View>
            {detail ? (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            ) : null}
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { padding: spacing.md, borderRadius: radii.input },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { maxWidth: '100%' },
});
