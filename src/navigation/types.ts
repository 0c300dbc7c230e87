import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { VisitFilters } from '../services/api/types';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { AdminRouteParams } from './routes/adminRoutes';
import type { MeetingRouteParams } from './routes/meetingRoutes';
import type { ReportRouteParams } from './routes/reportRoutes';
import type { VisitRouteParams } from './routes/visitRoutes';

export type TabParams = {
  Home: undefined;
  Visits: { filters: VisitFilters } | undefined;
  Rooms: undefined;
  /** HR sees everyone's meetings of `date` if it is set, and their own otherwise. */
  Meetings: { date?: string } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  AdminRouteParams &
  MeetingRouteParams &
  ReportRouteParams &
  VisitRouteParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
