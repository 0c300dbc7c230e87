import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { RollCallScreen } from '../../screens/roll-call/RollCallScreen';
import { Stack } from '../Stack';

export type ReportRouteParams = {
  RollCall: undefined;
  Reports: undefined;
};

export const reportRoutes = (
  <>
    <Stack.Screen name="RollCall" component={RollCallScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
  </>
);
