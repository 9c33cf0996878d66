import { TWO_SIMS } from '../../device/createDevice';
import { CollapsibleSection } from '../components/containers';
import { SelectRow, SwitchRow } from '../components/controls';

const REGIONS = {
  US: 'United States',
  GB: 'United Kingdom',
  DE: 'Germany',
  DK: 'Denmark',
  IN: 'India',
  '': 'Unknown',
};

export const HardwareSection = ({ simulator }) => {
  const { sims, regionCode, is24HourFormat, audioDevices } =
    simulator.getDeviceState();

  const hasSim = slot => sims.some(sim => sim.slot === slot);

  const setSimInserted = (slot, isInserted) =>
    simulator.setSims(
      TWO_SIMS.filter(sim =>
        sim.slot === slot ? isInserted : hasSim(sim.slot),
      ),
    );

  return (
    <CollapsibleSection
      icon="sim"
      title="SIMs, audio and region"
      summary="Remove a SIM, plug in a headset"
    >
      {TWO_SIMS.map(({ slot, carrierName }) => (
        <SwitchRow
          key={slot}
          label={`SIM ${slot + 1} · ${carrierName}`}
          isOn={hasSim(slot)}
          onChange={isInserted => setSimInserted(slot, isInserted)}
        />
      ))}
      <SwitchRow
        label="Wired headset"
        isOn={audioDevices.hasHeadset}
        onChange={hasHeadset => simulator.setAudioDevices({ hasHeadset })}
      />
      <SwitchRow
        label="Bluetooth headset"
        isOn={audioDevices.hasBluetooth}
        onChange={hasBluetooth => simulator.setAudioDevices({ hasBluetooth })}
      />
      <SwitchRow
        label="24-hour clock"
        isOn={is24HourFormat}
        onChange={simulator.set24HourFormat}
      />
      <SelectRow
        label="SIM country"
        value={regionCode ?? ''}
        options={REGIONS}
        onChange={code => simulator.setRegion(code || null)}
      />
    </CollapsibleSection>
  );
};
