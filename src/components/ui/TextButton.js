import { joinClassNames } from './class-names';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button without a background or padding, for actions that align with surrounding text. */
export function TextButton({ label, color = 'text', className, ...props }) {
  return (
    <Touchable className={joinClassNames('min-h-touch min-w-touch max-w-full justify-center', className)} {...props}>
      <Text variant="label" color={props.disabled ? 'textMuted' : color}>
        {label}
      </Text>
    </Touchable>
  );
}
