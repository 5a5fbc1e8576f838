import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../theme/theme-context';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  secondary: { background: 'bg-surface-muted', color: 'text' },
  soft: { background: 'bg-accent-muted', color: 'text' },
  danger: { background: 'bg-danger-muted', color: 'danger' },
  ghost: { background: 'bg-transparent', color: 'text' },
};

const SIZES = {
  large: { shape: 'min-h-control gap-2 px-6 py-2', textVariant: 'row', iconSize: 20 },
  small: { target: 'max-w-full self-start', shape: 'min-h-8 gap-1.5 px-3 py-1', textVariant: 'tag', iconSize: 15 },
};

function getAppearance(variant, disabled) {
  if (!disabled) return VARIANTS[variant];
  return { background: VARIANTS[variant === 'ghost' ? 'ghost' : 'secondary'].background, color: 'textMuted' };
}

/** A small button is drawn smaller than its touch target, which keeps the minimum height. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled = false,
  className,
  ...props
}) {
  const { colors } = useTheme();
  const { background, color } = getAppearance(variant, disabled);
  const { target, shape, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={joinClassNames('min-h-touch min-w-touch justify-center', target, className)}
      {...props}
    >
      <View className={joinClassNames('flex-row items-center justify-center rounded-full', shape, background)}>
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} color={color} align="center" className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
