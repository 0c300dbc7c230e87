import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings-2';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconComponent } from '../../components';
import { createThemedStyles, spacing } from '../../themes';
import { useHomeNavigation } from './useHomeNavigation';

export const Shortcuts = memo(function ShortcutsContent() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useHomeNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon={UserPlus}
        label={t('dashboard.shortcuts.checkIn')}
        onPress={() => navigation.navigate('NewCheckIn')}
      />
      <Shortcut
        icon={Search}
        label={t('dashboard.shortcuts.search')}
        onPress={() => navigation.navigate('VisitorSearch')}
      />
      <Shortcut
        icon={ClipboardList}
        label={t('dashboard.shortcuts.visits')}
        onPress={() => navigation.navigate('Visits', { filters: {} })}
      />
      <Shortcut
        icon={DoorOpen}
        label={t('dashboard.shortcuts.rooms')}
        onPress={() => navigation.navigate('Rooms')}
      />
      <Shortcut
        icon={Settings}
        label={t('dashboard.shortcuts.admin')}
        onPress={() => navigation.navigate('Admin')}
      />
    </View>
  );
});

interface ShortcutProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.shortcut} onPress={onPress}>
      <Icon icon={icon} color="accentText" size={22} />
      <Text variant="badge" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  // Short labels give equal widths. A longer one widens its button, and the row wraps when it must.
  label: { minWidth: 52 },
}));
