import { View } from 'react-native';

import { getTextDirection } from '../../i18n/bidi';
import { useLocale } from '../../i18n/locale-context';
import { splitLines } from '../../i18n/text-segments';
import { UserText } from './UserText';

/** An empty Text has no height. */
const BLANK_LINE = ' ';

/** A chat message whose lines each have their own direction and alignment. A line without letters follows the message. */
export function MessageText({ text, highlights = [] }) {
  const { layoutDirection } = useLocale();
  const messageDirection = getTextDirection(text) ?? layoutDirection;

  return (
    <View>
      {splitLines(text, highlights).map((line, index) => {
        const direction = getTextDirection(line.text) ?? messageDirection;
        return (
          <UserText
            key={index}
            text={line.text || BLANK_LINE}
            highlights={line.highlights}
            direction={direction}
            align={direction === layoutDirection ? 'start' : 'end'}
          />
        );
      })}
    </View>
  );
}
