import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../themes';
import { getInitials } from '../../utils/text';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface AvatarProps {
  /** An empty name shows a person icon in place of initials. */
  name: string;
  size?: number;
  hasRing?: boolean;
}

export function Avatar({ name, size = 38, hasRing }: AvatarProps) {
  const styles = useStyles();
  const fontSize = Math.max(13, Math.round(size / 3));
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, hasRing && styles.ring]}
    >
      <View style={styles.circle}>
        {name === '' ? (
          <Icon icon={User} color="textSecondary" size={size / 2} />
        ) : (
          <Text
            weight="medium"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.4 }}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.primary,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
