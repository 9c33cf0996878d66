import { useCallback, useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';

/** The multiple selection of the Contacts list. `selectedItems` maps ids to items, and is null outside it. */
export const useSelection = () => {
  const [selectedItems, setSelectedItems] = useState(null);
  const endSelection = useCallback(() => setSelectedItems(null), []);
  useBackHandler(selectedItems !== null, endSelection);

  const toggleItem = useCallback(
    item =>
      setSelectedItems(current => {
        const updated = new Map(current);
        if (!updated.delete(item.id)) {
          updated.set(item.id, item);
        }
        return updated;
      }),
    [],
  );

  /** Adds `items`, and starts the selection if needed. */
  const selectItems = items =>
    setSelectedItems(current => {
      const updated = new Map(current);
      items.forEach(item => updated.set(item.id, item));
      return updated;
    });

  return { selectedItems, toggleItem, selectItems, endSelection };
};
