/** The phone's settings, and the answers that its dialogs give. */
export const createSettingsControls = device => {
  const { state } = device;

  const returnToForeground = () => device.events.emit('foreground');

  // The owner changes a setting outside the app, and then returns to it.
  const changeSetting = changes => {
    device.update(changes);
    returnToForeground();
  };

  return {
    returnToForeground,
    setSims: sims => changeSetting({ sims }),
    setRegion: regionCode => changeSetting({ regionCode }),
    set24HourFormat: is24HourFormat => changeSetting({ is24HourFormat }),
    setPermission: (name, isGranted) =>
      changeSetting({
        permissions: { ...state.permissions, [name]: isGranted },
      }),
    setFullScreenIntentPermission: canUseFullScreenIntent =>
      changeSetting({ canUseFullScreenIntent }),
    setPermissionAnswer: (name, answer) =>
      device.update({
        permissionAnswers: { ...state.permissionAnswers, [name]: answer },
      }),
    setRoleAnswer: roleAnswer => device.update({ roleAnswer }),
    setUnlockAnswer: unlockAnswer => device.update({ unlockAnswer }),
    setNextTimePickerAnswer: nextTimePickerAnswer =>
      device.update({ nextTimePickerAnswer }),
    closeTimePicker: (minuteOfDay = null) => device.closeDialog(minuteOfDay),
  };
};
