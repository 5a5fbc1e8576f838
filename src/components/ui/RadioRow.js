import { CheckMark } from './Checkbox';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...props }) {
  return <ListRow role="radio" aria-checked={isSelected} trailing={<CheckMark isChecked={isSelected} />} {...props} />;
}
