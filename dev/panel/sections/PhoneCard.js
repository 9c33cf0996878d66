import { formatClockDate, formatClockTime } from '../../preview/formatClock';
import { Card } from '../components/containers';
import { Button } from '../components/controls';

const CLOCK_STEPS = [
  { label: '+2 min', seconds: 2 * 60 },
  { label: '+15 min', seconds: 15 * 60 },
  { label: '+1 hour', seconds: 60 * 60 },
  { label: '+1 day', seconds: 24 * 60 * 60 },
];

export const PhoneCard = ({ simulator }) => {
  const { isLocked } = simulator.getDeviceState();
  const appState = simulator.getAppState();

  return (
    <Card
      title={formatClockTime(simulator)}
      aside={<span className="hint">{formatClockDate(simulator)}</span>}
    >
      <div className="inline equal">
        {CLOCK_STEPS.map(({ label, seconds }) => (
          <Button
            key={label}
            label={label}
            onPress={() => simulator.advanceClock(seconds)}
          />
        ))}
      </div>
      <div className="inline equal">
        {isLocked ? (
          <Button
            icon="lock-open"
            label="Unlock"
            onPress={simulator.unlockPhone}
          />
        ) : (
          <Button icon="lock" label="Lock" onPress={simulator.lockPhone} />
        )}
        <Button
          icon="home"
          label="Home"
          isDisabled={appState !== 'foreground'}
          onPress={simulator.goHome}
        />
        {appState === 'closed' ? (
          <Button icon="play" label="Open app" onPress={simulator.openApp} />
        ) : (
          <Button icon="close" label="Close app" onPress={simulator.closeApp} />
        )}
      </div>
      <p className="hint">Calls are screened while the app is closed, too.</p>
    </Card>
  );
};
