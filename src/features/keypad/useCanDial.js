import { useEffect, useState } from 'react';
import { selectIsGranted } from '../../store/deviceStore';
import { useDeviceStore, useDialStore } from '../../store/StoreProvider';

/** Without the Phone permission, only an emergency number can be dialed. */
export const useCanDial = dialString => {
  const hasPermission = useDeviceStore(selectIsGranted('phone'));
  const isEmergencyNumber = useDialStore(state => state.isEmergencyNumber);
  const [emergencyNumber, setEmergencyNumber] = useState(null);

  useEffect(() => {
    if (!hasPermission && dialString !== '') {
      isEmergencyNumber(dialString).then(isEmergency => {
        if (isEmergency) {
          setEmergencyNumber(dialString);
        }
      });
    }
  }, [hasPermission, dialString, isEmergencyNumber]);

  return hasPermission || emergencyNumber === dialString;
};
