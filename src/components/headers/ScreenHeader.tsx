import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface HeaderProps {
  title: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

/** The header of a screen on the stack: a back button and a centered title. */
export function ScreenHeader({ title, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={ArrowLeft}
        accessibilityLabel={t('common.actions.back')}
        onPress={navigation.goBack}
      />
      <Column fill>
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

/** The header of a tab: a large title. */
export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <Row style={[styles.header, styles.tabHeader]}>
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  tabHeader: { paddingLeft: spacing.lg },
  actions: { flexDirection: 'row', minWidth: sizes.touchTarget },
});
