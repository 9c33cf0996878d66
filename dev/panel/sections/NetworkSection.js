import { NO_SERVICE } from '../../telecom/dialer';
import { CollapsibleSection } from '../components/containers';
import { SelectRow, SwitchRow } from '../components/controls';

const CAPABILITY_LABELS = {
  canHold: 'Hold and swap',
  canMerge: 'Conference calls',
  canAddCall: 'A second call',
  canMute: 'Mute',
};
const FAILURE_LABELS = {
  none: 'Goes through',
  error: 'Has no service',
  busy: 'Is busy',
  restricted: 'Is barred',
};
const FAILURES = {
  none: null,
  error: NO_SERVICE,
  busy: { code: 'busy', description: null },
  restricted: { code: 'restricted', description: 'Outgoing calls are barred.' },
};

export const NetworkSection = ({ simulator }) => {
  const { isAutoAnswerEnabled, nextCallFailure, carrierCapabilities } =
    simulator.getDeviceState();

  return (
    <CollapsibleSection
      icon="signal-cellular-3"
      title="Network"
      summary="What happens to outgoing calls"
    >
      <SwitchRow
        label="People pick up after 2 seconds"
        isOn={isAutoAnswerEnabled}
        onChange={simulator.setAutoAnswer}
      />
      <SelectRow
        label="The next call"
        value={nextCallFailure?.code ?? 'none'}
        options={FAILURE_LABELS}
        onChange={code => simulator.failNextOutgoingCall(FAILURES[code])}
      />
      <h3>The carrier supports</h3>
      {Object.entries(CAPABILITY_LABELS).map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={carrierCapabilities[name]}
          onChange={isOn => simulator.setCarrierCapabilities({ [name]: isOn })}
        />
      ))}
    </CollapsibleSection>
  );
};
