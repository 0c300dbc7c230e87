import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../themes';
import { useToast } from '../feedback/ToastProvider';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
  /** Marks a write. Offline, the button appears disabled and a tap shows "Internet needed". */
  requiresConnection?: boolean;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'error',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  disabled = false,
  isLoading = false,
  requiresConnection = false,
  fill,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const showToast = useToast();
  const isBlockedOffline = useAppSelector(
    state => requiresConnection && !selectIsOnline(state),
  );
  const appearsDisabled = disabled || isBlockedOffline;
  const contentColor = appearsDisabled
    ? 'textSecondary'
    : CONTENT_COLORS[variant];

  const sharedProps = {
    'aria-label': accessibilityLabel,
    style: [
      styles.button,
      styles[size],
      appearsDisabled ? styles.disabled : styles[variant],
      fill && styles.fill,
    ],
  };
  const content = (
    <>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : null}
      {icon && !isLoading ? <Icon icon={icon} color={contentColor} /> : null}
      <Text
        variant={size === 'small' ? 'label' : 'button'}
        weight={variant === 'primary' ? 'bold' : 'medium'}
        color={contentColor}
        align="center"
      >
        {label}
      </Text>
    </>
  );

  if (isBlockedOffline) {
    // Unlike a disabled Touchable, this announces itself as disabled and still receives the tap.
    return (
      <Pressable
        role="button"
        aria-disabled
        onPress={() =>
          showToast({
            kind: 'offline',
            message: t('common.offline.internetNeeded'),
          })
        }
        {...sharedProps}
      >
        {content}
        {/* Android sends touches only to the children of a disabled view. */}
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </Pressable>
    );
  }
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      radius="full"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      {...sharedProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.border },
  disabled: { backgroundColor: colors.surfaceRaised },
  fill: { flexGrow: 1, flexShrink: 1 },
}));
