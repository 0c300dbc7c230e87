import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a button that opens the Rooms tab. */
export function useScheduleLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('meetings.list.openSchedule'),
    onPress: () =>
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Rooms' })),
  };
}
