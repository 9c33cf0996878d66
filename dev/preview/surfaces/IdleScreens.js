import { Icon } from '../../panel/components/Icon';
import { NotificationList } from '../../panel/components/NotificationList';
import { formatClockDate, formatClockTime } from '../formatClock';

const IdleScreen = ({ simulator, label, children }) => (
  <section className="sim idle-screen" aria-label={label}>
    <header>
      <p className="idle-time">{formatClockTime(simulator)}</p>
      <p>{formatClockDate(simulator)}</p>
    </header>
    <NotificationList simulator={simulator} />
    <footer>{children}</footer>
  </section>
);

export const HomeScreen = ({ simulator }) => (
  <IdleScreen simulator={simulator} label="Home screen">
    <button
      className="launcher"
      aria-label="Open Ringfence"
      onClick={simulator.openApp}
    >
      <span className="app-icon">
        <Icon name="phone-lock" size={30} />
      </span>
      Ringfence
    </button>
  </IdleScreen>
);

export const LockScreen = ({ simulator }) => (
  <IdleScreen simulator={simulator} label="Lock screen">
    <button className="unlock" onClick={simulator.unlockPhone}>
      <Icon name="lock" />
      Unlock
    </button>
  </IdleScreen>
);
