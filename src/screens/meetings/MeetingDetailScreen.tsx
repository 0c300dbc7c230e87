import Clock from 'lucide-react-native/icons/clock';
import { EmptyState, GreetingHeader, Screen } from '../../components';

// PLACEHOLDER
export function MeetingDetailScreen() {
  return (
    <Screen header={<GreetingHeader />}>
      <EmptyState icon={Clock} message="MeetingDetail" />
    </Screen>
  );
}
