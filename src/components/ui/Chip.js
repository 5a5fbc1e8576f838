import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

const STATE_PROP_NAMES = { radio: 'aria-checked', tab: 'aria-selected' };

export function Chip({ label, isSelected = false, icon, emoji, count, role = 'radio', ...props }) {
  const color = isSelected ? 'onInverse' : 'text';
  const text = typeof count === 'number' ? `${label} ${count}` : label;
  const stateProps = role in STATE_PROP_NAMES && { [STATE_PROP_NAMES[role]]: isSelected };

  return (
    <Touchable
      role={role}
      aria-label={text}
      className="min-h-touch min-w-touch max-w-full justify-center"
      {...stateProps}
      {...props}
    >
      <View
        className={joinClassNames(
          'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full py-1',
          role === 'tab' ? 'px-3' : 'px-3.5',
          isSelected ? 'bg-inverse' : 'bg-surface-muted',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        {emoji && <Emoji emoji={emoji} size={15} />}
        <UserText text={text} variant="label" color={color} numberOfLines={1} className="shrink" />
      </View>
    </Touchable>
  );
}

/** A wrapping set of radio chips. */
export function ChipGroup({ label, className, children }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClassNames('flex-row flex-wrap gap-x-2 gap-y-1', className)}
    >
      {children}
    </View>
  );
}
