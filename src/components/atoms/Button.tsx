import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  muted: 'text',
  danger: 'red',
  plain: 'text',
  link: 'lime',
} satisfies Record<string, ColorName>;

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_COLORS;
  isDisabled?: boolean;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  /** A second, smaller line. */
  caption?: string;
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  caption,
  isCompact,
  isFlexible,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {variant === 'accent' && <GradientFill name="accent" />}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={isCompact ? 17 : 20} />
      )}
      <Column style={styles.texts}>
        <AppText variant={isCompact ? 'body' : 'label'} weight="bold" color={color} isCentered>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="badge" weight="regular" color={color} isCentered>
            {caption}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

export interface IconButtonProps extends BaseButtonProps {
  icon: IconName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = SIZES.touchTarget,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.circle, styles[variant], { width: size, height: size }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={FOREGROUND_COLORS[variant]} size={size > SIZES.touchTarget ? 26 : 22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6, paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  texts: { flexShrink: 1 },
  flexible: { flex: 1 },
  disabled: { opacity: 0.4 },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  muted: { backgroundColor: surfaces.neutral },
  danger: { backgroundColor: surfaces.red },
  plain: {},
  link: { paddingHorizontal: 0, minWidth: SIZES.touchTarget, borderRadius: 0 },
}));
