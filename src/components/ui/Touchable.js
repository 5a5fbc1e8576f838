import { Pressable } from 'react-native';

import { joinClassNames } from './class-names';

/** A Pressable with the app's pressed state. */
export function Touchable({ role = 'button', className, ...props }) {
  return <Pressable role={role} className={joinClassNames('active:opacity-60', className)} {...props} />;
}
