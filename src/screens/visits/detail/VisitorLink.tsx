import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components';
import type { Visitor } from '../../../services/api/types';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatVisitorName } from '../../../utils/visitorName';

/** The heading of Visit Detail, which opens the visitor's profile. */
export function VisitorLink({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = formatVisitorName(visitor.name);
  const details = joinDetails(
    visitor.company,
    t('visitors.visitCount', { count: visitor.visitCount }),
  );
  return (
    <Touchable
      aria-label={t('visits.detail.openProfile', {
        summary: joinDetails(name, details),
      })}
      style={styles.link}
      onPress={() =>
        navigation.navigate('VisitorProfile', { visitorId: visitor.id })
      }
    >
      <Row>
        <Avatar name={visitor.name} size={64} hasRing />
        <Column fill>
          <Text variant="title" numberOfLines={3}>
            {name}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: spacing.sm },
});
