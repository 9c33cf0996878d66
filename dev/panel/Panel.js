import { mapValues } from 'es-toolkit/object';
import { useSimulatorUpdates } from '../preview/useSimulatorUpdates';
import { SCENARIOS } from '../scenarios';
import { Select } from './components/controls';
import { Icon } from './components/Icon';
import { CallsCard } from './sections/CallsCard';
import { ContactsSection } from './sections/ContactsSection';
import { FaultsSection } from './sections/FaultsSection';
import { HardwareSection } from './sections/HardwareSection';
import { NetworkSection } from './sections/NetworkSection';
import { NotificationsCard } from './sections/NotificationsCard';
import { OtherAppsSection } from './sections/OtherAppsSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { PhoneCard } from './sections/PhoneCard';
import { RecordsSection } from './sections/RecordsSection';
import { RingCard } from './sections/RingCard';

const SCENARIO_TITLES = mapValues(SCENARIOS, scenario => scenario.title);

const loadScenario = name => {
  const url = new URL(window.location.href);
  url.searchParams.set('scenario', name);
  window.location.assign(url);
};

export const Panel = ({ simulator }) => {
  useSimulatorUpdates(simulator);

  return (
    <div className="panel">
      <header className="panel-header">
        <span className="app-icon">
          <Icon name="phone-lock" size={24} />
        </span>
        <div className="lines">
          <h1>Ringfence simulator</h1>
          <p className="hint">
            Set up the app, pick a profile, then ring the phone from here.
          </p>
        </div>
        <label className="inline hint">
          Start from
          <Select
            label="Start from"
            value={simulator.scenario}
            options={SCENARIO_TITLES}
            onChange={loadScenario}
          />
        </label>
      </header>
      <div className="panel-cards">
        <RingCard simulator={simulator} />
        <CallsCard simulator={simulator} />
        <NotificationsCard simulator={simulator} />
      </div>
      <div className="panel-cards">
        <PhoneCard simulator={simulator} />
        <div className="card collapsible-list">
          <PermissionsSection simulator={simulator} />
          <HardwareSection simulator={simulator} />
          <NetworkSection simulator={simulator} />
          <ContactsSection simulator={simulator} />
          <OtherAppsSection simulator={simulator} />
          <FaultsSection simulator={simulator} />
          <RecordsSection simulator={simulator} />
        </div>
      </div>
    </div>
  );
};
