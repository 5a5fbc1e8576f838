import { View } from 'react-native';

import { joinClassNames } from './class-names';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

function getBorderClass({ error, isFocused }) {
  if (error) return 'border-danger';
  return isFocused ? 'border-text' : 'border-input-border';
}

/** The label, frame and error or hint that TextField and FieldButton share. */
export function Field({ label, isLabelHidden, error, hint, isFocused, children }) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        className={joinClassNames(
          'min-h-control flex-row items-center rounded-field border bg-surface',
          getBorderClass({ error, isFocused }),
        )}
      >
        {children}
      </View>
      {Boolean(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          className="px-1"
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export function FieldLabel({ label }) {
  return (
    <Text variant="tag" color="textMuted" className="px-1">
      {label}
    </Text>
  );
}
