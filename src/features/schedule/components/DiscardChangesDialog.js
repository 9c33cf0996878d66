import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../../components/common/Dialog';

/** Asks before the owner leaves the screen with unsaved changes. */
export const DiscardChangesDialog = ({ hasChanges }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingAction, setPendingAction] = useState(null);

  // A covered screen cannot ask, and must not block "Add call" above it.
  usePreventRemove(hasChanges && isFocused, ({ data }) =>
    setPendingAction(data.action),
  );

  return (
    <Dialog
      title="Discard your changes?"
      cancelLabel="Keep editing"
      confirm={{
        label: 'Discard',
        onPress: () => navigation.dispatch(pendingAction),
      }}
      isVisible={pendingAction !== null}
      onClose={() => setPendingAction(null)}
    />
  );
};
