import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { TONES } from './tones';
import { UserText } from './UserText';

export function Tag({ label, icon, tone = 'neutral' }) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={joinClassNames('max-w-full flex-row items-center gap-1 rounded-field px-2.5 py-[3px]', background)}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <UserText text={label} variant="tag" color={color} numberOfLines={2} className="shrink" />
    </View>
  );
}

export function TagRow({ className, children }) {
  return <View className={joinClassNames('flex-row flex-wrap items-center gap-1.5', className)}>{children}</View>;
}
