import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow, IconButton, ListCard } from '../../../components';
import type { Visitor } from '../../../services/api/types';
import { spacing } from '../../../themes';
import type { VisitorFormValues } from '../visitor/visitorForm';
import { VisitorSummary } from './VisitorSummary';

interface ExistingVisitorCardProps {
  visitor: Visitor;
  onEdit(): void;
}

/** Replaces the contact and identity fields of a returning visitor. */
export function ExistingVisitorCard({
  visitor,
  onEdit,
}: ExistingVisitorCardProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<VisitorFormValues>();
  // The form can hold an email or a company that the record lacks.
  const [email, company] = useWatch({ control, name: ['email', 'company'] });
  return (
    <ListCard>
      <View style={styles.summary}>
        <VisitorSummary visitor={{ ...visitor, company }}>
          <IconButton
            icon={Pencil}
            color="accentText"
            size={20}
            accessibilityLabel={t('checkIn.visitor.editDetails')}
            onPress={onEdit}
          />
        </VisitorSummary>
      </View>
      {email ? (
        <DetailRow
          icon={Mail}
          label={t('checkIn.visitor.email')}
          value={email}
        />
      ) : null}
      <DetailRow
        icon={IdCard}
        label={t(`common.idTypes.${visitor.idType}`)}
        value={visitor.idNumberMasked}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { marginRight: -spacing.md, paddingVertical: spacing.md },
});
