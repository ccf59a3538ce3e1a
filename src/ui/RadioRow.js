import Icon from './Icon.js';
import ListRow from './ListRow.js';

/** A ListRow that is one option of a single choice. */
export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark" color="link" /> : null}
      {...rowProps}
    />
  );
}
