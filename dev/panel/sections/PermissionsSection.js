import { CollapsibleSection } from '../components/containers';
import { SelectRow, SwitchRow } from '../components/controls';

const PERMISSION_LABELS = {
  contacts: 'Contacts',
  phone: 'Phone',
  callLog: 'Call Log',
  notifications: 'Notifications',
};
const PERMISSION_ANSWERS = {
  granted: 'Allow',
  denied: 'Deny',
  permanentlyDenied: 'Deny for good',
};
const ROLE_ANSWERS = {
  granted: 'Allow',
  denied: 'Deny',
  unavailable: 'Not available',
};

export const PermissionsSection = ({ simulator }) => {
  const state = simulator.getDeviceState();
  const permissionEntries = Object.entries(PERMISSION_LABELS);

  return (
    <CollapsibleSection
      icon="shield-key"
      title="Permissions"
      summary="Grant, revoke or refuse them"
    >
      <h3>Granted now</h3>
      {permissionEntries.map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={state.permissions[name]}
          onChange={isGranted => simulator.setPermission(name, isGranted)}
        />
      ))}
      <SwitchRow
        label="Default phone app"
        isOn={state.isDefaultDialer}
        onChange={simulator.setDefaultDialer}
      />
      <SwitchRow
        label="Full-screen call alerts"
        isOn={state.canUseFullScreenIntent}
        onChange={simulator.setFullScreenIntentPermission}
      />
      <h3>When the app asks for</h3>
      {permissionEntries.map(([name, label]) => (
        <SelectRow
          key={name}
          label={label}
          value={state.permissionAnswers[name]}
          options={PERMISSION_ANSWERS}
          onChange={answer => simulator.setPermissionAnswer(name, answer)}
        />
      ))}
      <SelectRow
        label="Default phone app"
        value={state.roleAnswer}
        options={ROLE_ANSWERS}
        onChange={simulator.setRoleAnswer}
      />
      <SelectRow
        label="An unlock"
        value={state.unlockAnswer ? 'unlock' : 'cancel'}
        options={{ unlock: 'Unlock', cancel: 'Cancel' }}
        onChange={answer => simulator.setUnlockAnswer(answer === 'unlock')}
      />
    </CollapsibleSection>
  );
};
