import type { Route } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../components';

const TABS = [
  { routeName: 'Home', labelKey: 'home', icon: House },
  { routeName: 'Visits', labelKey: 'visits', icon: ClipboardList },
  { routeName: 'Rooms', labelKey: 'rooms', icon: DoorOpen },
  { routeName: 'Meetings', labelKey: 'meetings', icon: Calendar },
] as const;

interface TabButtonProps {
  route: Route<string>;
  isSelected: boolean;
  onSelect(route: Route<string>): void;
}

export const TabButton = memo(function TabButtonContent({
  route,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const { t } = useTranslation();
  const tab = TABS.find(candidate => candidate.routeName === route.name);
  if (!tab) {
    throw new Error(`route.name ${route.name} is not in TABS`);
  }
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => onSelect(route)}
    >
      <Icon icon={tab.icon} color={color} size={22} />
      {/* As in the system's tab bars, the label keeps its size. */}
      <Text
        variant="badge"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {t(`common.tabs.${tab.labelKey}`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
