import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Text } from './Text';
import { UserText } from './UserText';

export function PageTitle({ eyebrow, title, subtitle, leading, numberOfLines }) {
  return (
    <View className={joinClassNames('flex-row items-center gap-3 py-2', !leading && 'px-1')}>
      {leading}
      <View className="flex-1 gap-1">
        {Boolean(eyebrow) && (
          <Text variant="section" color="accentText">
            {eyebrow}
          </Text>
        )}
        <UserText role="heading" text={title} variant="title" numberOfLines={numberOfLines} />
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
