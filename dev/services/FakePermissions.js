export const createFakePermissions = device => ({
  check: async name => device.state.permissions[name],
  request: async name => {
    const { permissions, permissionAnswers } = device.state;
    const answer = permissions[name] ? 'granted' : permissionAnswers[name];
    device.update({
      permissions: { ...permissions, [name]: answer === 'granted' },
    });
    return answer;
  },
});
