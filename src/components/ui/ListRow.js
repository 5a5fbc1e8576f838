import { View } from 'react-native';

import { Chevron, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

function getTitleColor({ disabled, isDanger }) {
  if (disabled) return 'textMuted';
  return isDanger ? 'danger' : 'text';
}

/** A row of a RowGroup, which is a button when it has `onPress`. `title` and `value` may be text that a user wrote. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isIconMirrored,
  leading,
  trailing,
  isDanger,
  hasChevron,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const color = getTitleColor({ disabled: props.disabled, isDanger });

  return (
    <Container className="min-h-14 flex-row items-center gap-3 px-4 py-3" {...props}>
      {icon && <Icon icon={icon} color={color} isMirrored={isIconMirrored} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <UserText text={title} variant="row" color={color} className="max-w-full" />
          {Boolean(value) && <UserText text={value} color="textMuted" numberOfLines={1} className="max-w-full" />}
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Chevron />}
    </Container>
  );
}
