import { useNavigation } from '@react-navigation/native';
import type { TabScreenProps } from '../../navigation/types';

/** Returns the Home tab's navigation object, which reaches the other tabs as well as the stack. */
export function useHomeNavigation() {
  return useNavigation<TabScreenProps<'Home'>['navigation']>();
}
