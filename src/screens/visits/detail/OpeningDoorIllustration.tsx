import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { DoorwayIllustration, Icon } from '../../../components';
import { useDoorOpenFraction } from '../../../hooks/useDoorOpenFraction';
import { createThemedStyles } from '../../../themes';

/** The opening of DoorwayIllustration's arch, in its coordinates. */
const DOORWAY = { left: 62, top: 12, width: 76, height: 104 };

/** The lobby's doors slide open on a lit check mark. Under reduced motion they are open from the start. */
export function OpeningDoorIllustration() {
  const styles = useStyles();
  const openFraction = useDoorOpenFraction();
  const doorStyle = useAnimatedStyle(() => ({
    width: ((1 - openFraction.get()) * DOORWAY.width) / 2,
  }));
  // The check mark grows once the doors are half open, overshoots and settles.
  const checkStyle = useAnimatedStyle(() => {
    const scale = interpolate(
      openFraction.get(),
      [0, 0.5, 0.92, 1],
      [0, 0, 1.25, 1],
    );
    return { transform: [{ scale }] };
  });

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.lobby}>
        <DoorwayIllustration icon={Check} tone="accentText" />
        <View style={styles.doorway}>
          <Animated.View style={checkStyle}>
            <Icon icon={Check} color="onPrimary" size={56} />
          </Animated.View>
          <Animated.View style={[styles.door, styles.leftDoor, doorStyle]} />
          <Animated.View style={[styles.door, styles.rightDoor, doorStyle]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A transform does not affect layout, so the frame has the size of the scaled lobby.
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 120,
    height: 82,
  },
  lobby: { width: 200, height: 136, transform: [{ scale: 0.6 }] },
  doorway: {
    ...DOORWAY,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: DOORWAY.width / 2,
    borderTopRightRadius: DOORWAY.width / 2,
    backgroundColor: colors.primary,
  },
  door: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.onPrimary,
  },
  leftDoor: { left: 0 },
  rightDoor: { right: 0 },
}));
