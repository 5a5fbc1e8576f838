import { Text as NativeText } from 'react-native';

/** A decorative emoji. Like an icon, it has a fixed size and is hidden from screen readers. */
export function Emoji({ emoji, size }) {
  return (
    <NativeText aria-hidden allowFontScaling={false} className="text-text" style={{ fontSize: size }}>
      {emoji}
    </NativeText>
  );
}
