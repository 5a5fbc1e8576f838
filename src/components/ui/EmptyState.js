import { View } from 'react-native';

import { Button } from './Button';
import { joinClassNames } from './class-names';
import { Text } from './Text';
import { Tile } from './Tile';

/** Says what belongs on a screen that has nothing to show, and offers the first step. */
export function EmptyState({ icon, tone = 'accent', title, message, action, secondaryAction, className }) {
  return (
    <View className={joinClassNames('items-center px-4 py-10', className)}>
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" align="center" className="mt-6">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center" className="mt-2 max-w-80">
          {message}
        </Text>
      )}
      {action && <Button className="mt-6 w-full max-w-72" {...action} />}
      {secondaryAction && <Button variant="secondary" className="mt-2 w-full max-w-72" {...secondaryAction} />}
    </View>
  );
}

/** A stack of blank rows, the top one carrying `icon`. */
function Illustration({ icon, tone }) {
  return (
    <View aria-hidden className="items-center">
      <View className="w-52 flex-row items-center gap-3 rounded-card border border-border bg-surface p-3">
        <Tile icon={icon} tone={tone} />
        <View className="flex-1 gap-2">
          <View className="h-2.5 w-11/12 rounded-full bg-surface-muted" />
          <View className="h-2.5 w-3/5 rounded-full bg-surface-muted" />
        </View>
      </View>
      <View className="h-2.5 w-40 rounded-b-tile bg-surface-muted" />
    </View>
  );
}
