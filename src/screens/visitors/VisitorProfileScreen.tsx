import Clock from 'lucide-react-native/icons/clock';
import { EmptyState, GreetingHeader, Screen } from '../../components';

// PLACEHOLDER
export function VisitorProfileScreen() {
  return (
    <Screen header={<GreetingHeader />}>
      <EmptyState icon={Clock} message="VisitorProfile" />
    </Screen>
  );
}
