import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListCard, PersonRow, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Visitor } from '../../services/api/types';
import { arePropsEqual } from '../../utils/equality';

function VisitorCard({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, getDayKey } = useFormatters();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('VisitorProfile', { visitorId: visitor.id })
      }
    >
      <ListCard>
        <PersonRow
          name={visitor.name}
          detail={[visitor.phone, visitor.company].filter(Boolean).join('\n')}
        >
          <Column>
            <Text variant="label" align="right">
              {t('visitors.visitCount', { count: visitor.visitCount })}
            </Text>
            {visitor.visitCount > 0 ? (
              <Text variant="caption" color="textSecondary" align="right">
                {formatRelativeDate(getDayKey(visitor.lastVisitAt), 'short')}
              </Text>
            ) : null}
          </Column>
        </PersonRow>
      </ListCard>
    </Touchable>
  );
}

export const VisitorRow = memo(VisitorCard, arePropsEqual);
