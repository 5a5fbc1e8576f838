import { Text as NativeText } from 'react-native';

import { getTextDirection } from '../../i18n/bidi';
import { buildSegments } from '../../i18n/text-segments';
import { Text } from './Text';

/**
 * A title, name or place that a user wrote: laid out in its own direction, and aligned with the layout. Text without
 * letters, such as a phone number, is left-to-right.
 */
export function UserText({ text, highlights = [], direction = getTextDirection(text) ?? 'ltr', ...props }) {
  return (
    <Text direction={direction} {...props}>
      {buildSegments(text, highlights, direction).map((segment, index) =>
        segment.isHighlighted ? (
          <NativeText key={index} testID="highlight" className="bg-accent text-on-accent">
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
