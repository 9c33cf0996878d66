export const createServiceError = (code, message) =>
  Object.assign(new Error(message), { code });

export const requirePermission = (device, name) => {
  if (!device.state.permissions[name]) {
    throw createServiceError(
      'permission_denied',
      `The "${name}" permission is not granted.`,
    );
  }
};
