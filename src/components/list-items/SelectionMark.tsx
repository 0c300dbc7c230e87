import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../icons/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accentText' : 'textSecondary'}
      size={22}
    />
  );
}
