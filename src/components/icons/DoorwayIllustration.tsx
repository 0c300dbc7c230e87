import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getTint, useTheme, type Tone } from '../../themes';
import { Icon, type IconComponent } from './Icon';

/** A lobby with a plant, a lamp and the logo's doorway, which frames an icon. */
export function DoorwayIllustration({
  icon,
  tone,
}: {
  icon: IconComponent;
  tone: Tone;
}) {
  const { colors } = useTheme();
  const tint = getTint(colors[tone]);
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={200}
        height={136}
        viewBox="0 0 200 136"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2}
      >
        <Path
          d="M54 116V50a46 46 0 0 1 92 0v66"
          fill="none"
          stroke={colors.border}
        />
        <Path d="M62 116V50a38 38 0 0 1 76 0v66Z" fill={tint} />
        <Path d="M62 119h76l18 17H44Z" fill={tint} opacity={0.5} />
        <G fill={colors[tone]}>
          <Path d="M26 96c-1-12 1-22 7-29 4 9 1 20-7 29Z" />
          <Path d="M24 96c-8-4-12-11-12-19 8 3 12 10 12 19Z" opacity={0.6} />
          <Path d="M28 97c3-7 8-11 15-11-2 7-7 11-15 11Z" opacity={0.6} />
          <Circle cx={174} cy={53} r={4} />
        </G>
        <Path d="M16 99h20l-3 17H19Z" fill={colors.surfaceRaised} />
        <Path d="M174 12v28M4 116h192" stroke={colors.border} />
        <Path d="M162 52a12 12 0 0 1 24 0Z" fill={colors.surfaceRaised} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} color={tone} size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
