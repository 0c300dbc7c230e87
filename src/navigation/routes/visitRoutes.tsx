import { EditVisitorScreen } from '../../screens/check-in/EditVisitorScreen';
import { NewCheckInScreen } from '../../screens/check-in/NewCheckInScreen';
import { ExpectedGuestsScreen } from '../../screens/dashboard/ExpectedGuestsScreen';
import { VisitorProfileScreen } from '../../screens/visitors/VisitorProfileScreen';
import { VisitorSearchScreen } from '../../screens/visitors/VisitorSearchScreen';
import { VisitDetailScreen } from '../../screens/visits/VisitDetailScreen';
import type { ExpectedGuest, Visitor } from '../../services/api/types';
import { Stack } from '../Stack';

export type VisitRouteParams = {
  NewCheckIn: { visitor?: Visitor; guest?: ExpectedGuest } | undefined;
  VisitDetail: { visitId: string; isNewCheckIn?: boolean };
  ExpectedGuests: undefined;
  VisitorSearch: undefined;
  VisitorProfile: { visitorId: string };
  EditVisitor: { visitor: Visitor };
};

export const visitRoutes = (
  <>
    <Stack.Screen name="NewCheckIn" component={NewCheckInScreen} />
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    <Stack.Screen name="ExpectedGuests" component={ExpectedGuestsScreen} />
    <Stack.Screen name="VisitorSearch" component={VisitorSearchScreen} />
    <Stack.Screen name="VisitorProfile" component={VisitorProfileScreen} />
    <Stack.Screen name="EditVisitor" component={EditVisitorScreen} />
  </>
);
