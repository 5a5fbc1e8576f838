import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useLocale } from '../../i18n/locale-context';
import { useTheme } from '../../theme/theme-context';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative icon. `color` and `fill` are colour tokens; `isMirrored` flips it in a right-to-left layout. */
export function Icon({ icon: Glyph, size = 20, color = 'text', fill, isMirrored = false, strokeWidth }) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <View aria-hidden style={isMirrored && isRtl ? MIRRORED_STYLE : undefined}>
      <Glyph size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}

/** Points forward in the reading direction. */
export function Chevron() {
  return <Icon icon={ChevronRight} size={18} color="textMuted" isMirrored />;
}
