import { SwitchIndicator } from './SwitchIndicator';
import { TileRow } from './TileRow';

export const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
  <TileRow
    hasWideControl
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    {...rowProps}
  >
    <SwitchIndicator isOn={isOn} />
  </TileRow>
);
