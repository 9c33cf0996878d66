const ANDROID_PERMISSIONS = {
  contacts: ['android.permission.READ_CONTACTS'],
  phone: [
    'android.permission.CALL_PHONE',
    'android.permission.READ_PHONE_STATE',
  ],
  callLog: ['android.permission.READ_CALL_LOG'],
  notifications: ['android.permission.POST_NOTIFICATIONS'],
};

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const createPermissionsService = (permissionsAndroid, apiLevel) => {
  const isImplicit = name =>
    name === 'notifications' && apiLevel < NOTIFICATION_PERMISSION_API_LEVEL;

  const check = async name => {
    if (isImplicit(name)) {
      return true;
    }
    const results = await Promise.all(
      ANDROID_PERMISSIONS[name].map(id => permissionsAndroid.check(id)),
    );
    return results.every(Boolean);
  };

  const request = async name => {
    if (isImplicit(name)) {
      return 'granted';
    }
    const results = Object.values(
      await permissionsAndroid.requestMultiple(ANDROID_PERMISSIONS[name]),
    );
    if (results.includes('never_ask_again')) {
      return 'permanentlyDenied';
    }
    return results.includes('denied') ? 'denied' : 'granted';
  };

  return { check, request };
};
