import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MeetingsScreen } from '../screens/meetings/MeetingsScreen';
import { ScheduleScreen } from '../screens/rooms/ScheduleScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import { visitsApi } from '../services/api/visitsApi';
import { CurvedTabBar } from './CurvedTabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const SCREEN_OPTIONS = { headerShown: false };

function renderHrTabBar(props: BottomTabBarProps) {
  return (
    <CurvedTabBar
      {...props}
      centerButton={{
        icon: UserPlus,
        labelKey: 'newCheckIn',
        route: 'NewCheckIn',
      }}
    />
  );
}

function renderEmployeeTabBar(props: BottomTabBarProps) {
  return (
    <CurvedTabBar
      {...props}
      centerButton={{ icon: Plus, labelKey: 'bookRoom', route: 'FindRoom' }}
    />
  );
}

export function HrTabs() {
  // Keeps the evacuation list current and stored, whether or not Roll call was ever opened.
  visitsApi.endpoints.getRollCall.useQuerySubscription();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderHrTabBar}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Visits" component={VisitsScreen} />
      <Tab.Screen name="Rooms" component={ScheduleScreen} />
      <Tab.Screen name="Meetings" component={MeetingsScreen} />
    </Tab.Navigator>
  );
}

export function EmployeeTabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderEmployeeTabBar}>
      <Tab.Screen name="Meetings" component={MeetingsScreen} />
      <Tab.Screen name="Rooms" component={ScheduleScreen} />
    </Tab.Navigator>
  );
}
