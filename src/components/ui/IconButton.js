import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUND_CLASSES = { surface: 'bg-surface', muted: 'bg-surface-muted', plain: 'bg-transparent' };

export function IconButton({ icon, label, variant = 'surface', color, fill, isMirrored, className, ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={joinClassNames(
        'size-touch items-center justify-center rounded-full',
        BACKGROUND_CLASSES[variant],
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={props.disabled ? 'inputBorder' : color} fill={fill} isMirrored={isMirrored} />
    </Touchable>
  );
}
