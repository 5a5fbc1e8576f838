import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { TONES } from './tones';

/** The rounded square at the start of a row. It grows with text children at large font scales. */
export function Tile({ emoji, icon, tone = 'neutral', children }) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={joinClassNames('min-h-control min-w-control items-center justify-center rounded-tile p-1', background)}
    >
      {emoji && <Emoji emoji={emoji} size={26} />}
      {icon && <Icon icon={icon} size={24} color={color} />}
      {children}
    </View>
  );
}
