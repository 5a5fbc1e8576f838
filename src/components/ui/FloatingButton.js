import { FLOATING_STYLE } from './floating-style';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The main action of a screen. Pass it to Screen as `floatingButton`. */
export function FloatingButton({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="size-floating-button items-center justify-center rounded-full bg-inverse"
      style={FLOATING_STYLE}
    >
      <Icon icon={icon} size={26} color="onInverse" />
    </Touchable>
  );
}
