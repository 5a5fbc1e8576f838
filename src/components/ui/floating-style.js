import tokens from '../../theme/tokens.json';

/** A style rather than a class: NativeWind compiles `shadow-*` to legacy properties that differ between platforms. */
export const FLOATING_STYLE = { boxShadow: tokens.shadows.floating };
