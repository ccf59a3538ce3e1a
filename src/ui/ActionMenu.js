import { useRef } from 'react';
import { Platform } from 'react-native';
import Card from './Card.js';
import ListRow from './ListRow.js';
import ModalSheet from './ModalSheet.js';

/** A ModalSheet of `actions`, each `{ label, icon, isDanger, onPress }`. Choosing one closes it. */
export default function ActionMenu({ actions, onClose, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  // iOS cannot present a share sheet or another modal until this one has been dismissed.
  // Android has no such limit, and no dismiss event.
  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
    if (Platform.OS === 'android') runChosenAction();
  }

  return (
    <ModalSheet onClose={onClose} onDismiss={runChosenAction} {...sheetProps}>
      <Card isList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            isDanger={action.isDanger}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </Card>
    </ModalSheet>
  );
}
