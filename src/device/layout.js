import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export const layout = {
  isRtl: () => I18nManager.isRTL,

  /** Stores the direction, which takes effect at the next `reload`. */
  applyDirection(isRtl) {
    // Without allowRTL(false), a phone that is set to Hebrew stays right-to-left in English.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },

  reload: () => reloadAppAsync('Layout direction changed'),
};
