import { useState } from 'react';
import { Card } from '../components/containers';
import { SelectRow, SwitchRow, TextInput } from '../components/controls';
import { Icon } from '../components/Icon';
import {
  explainDecision,
  getCallerTag,
  getScreeningStatus,
  TAG_LABELS,
} from '../screeningStatus';

const PRESET_CONTACT_COUNT = 3;
const UNSAVED_CALLERS = [
  {
    name: 'Unknown number',
    number: '(646) 555-0119',
    icon: 'account-question',
  },
  { name: 'Private number', number: null, icon: 'incognito' },
];
const TAG_TONES = { whitelist: 'success', blacklist: 'slate', untagged: '' };
const DECISIONS = {
  allowed: { label: 'Allowed', icon: 'phone-ring', tone: 'success' },
  bypassed: { label: 'Bypassed', icon: 'alarm-light', tone: 'warning' },
  rejected: { label: 'Rejected', icon: 'shield-remove', tone: 'danger' },
};

const getPresetCallers = simulator => [
  ...simulator
    .getDeviceContacts()
    .slice(0, PRESET_CONTACT_COUNT)
    .filter(contact => contact.numbers.length > 0)
    .map(contact => ({
      name: contact.displayName,
      number: contact.numbers[0].raw,
      icon: 'account',
    })),
  ...UNSAVED_CALLERS,
];

const CallerButton = ({ caller, tag, onPress }) => (
  <button
    className="tile"
    aria-label={`Ring as ${caller.name}`}
    onClick={onPress}
  >
    <span className="disc">
      <Icon name={caller.icon} />
    </span>
    <span className="lines">
      <strong>{caller.name}</strong>
      <span className="hint">{caller.number ?? 'Caller ID withheld'}</span>
    </span>
    <span className={`badge ${TAG_TONES[tag]}`}>{TAG_LABELS[tag]}</span>
    <span className="tile-action">
      <Icon name="phone" />
    </span>
  </button>
);

const Outcome = ({ outcome }) => {
  const { label, icon, tone } = DECISIONS[outcome?.decision] ?? {};
  return (
    <div className={`outcome ${tone ?? 'pending'}`} role="status">
      <Icon name={icon ?? 'gesture-tap'} size={22} />
      <span className="lines">
        <strong>
          {outcome ? `${label}: ${outcome.name}` : 'Choose a caller'}
        </strong>
        {outcome?.explanation ?? 'The decision and its reason appear here.'}
      </span>
    </div>
  );
};

export const RingCard = ({ simulator }) => {
  const [outcome, setOutcome] = useState(null);
  const [typedNumber, setTypedNumber] = useState('');
  const [simChoice, setSimChoice] = useState('0');
  const [skipsScreeningService, setSkipsScreeningService] = useState(false);
  const [isDeliveredTwice, setIsDeliveredTwice] = useState(false);
  const { profile } = getScreeningStatus(simulator);
  const { sims } = simulator.getDeviceState();
  const sim = sims.find(({ slot }) => String(slot) === simChoice) ?? sims[0];
  const simSlot = simChoice === 'unknown' ? null : (sim?.slot ?? null);

  const ringPhone = async ({ name, number }) => {
    const { decision } = await simulator.receiveCall({
      number,
      simSlot,
      skipsScreeningService,
      deliveryCount: isDeliveredTwice ? 2 : 1,
    });
    const explanation = explainDecision(simulator, number, decision);
    setOutcome({ name, decision, explanation });
  };

  const ringTypedNumber = event => {
    event.preventDefault();
    ringPhone({ name: typedNumber, number: typedNumber });
  };

  return (
    <Card
      title="Ring the phone as…"
      aside={
        <span className={`badge ${profile ? 'slate' : 'warning'}`}>
          {profile ? `Profile: ${profile.name}` : 'Not screening'}
        </span>
      }
    >
      <div className="stack">
        {getPresetCallers(simulator).map((caller, index) => (
          <CallerButton
            key={index}
            caller={caller}
            tag={getCallerTag(simulator, caller.number)}
            onPress={() => ringPhone(caller)}
          />
        ))}
      </div>
      <form className="inline" onSubmit={ringTypedNumber}>
        <TextInput
          label="Any other number"
          type="tel"
          value={typedNumber}
          onChange={setTypedNumber}
          required
        />
        <button className="button primary">Ring</button>
      </form>
      <Outcome outcome={outcome} />
      <details className="options">
        <summary>How the call arrives</summary>
        <SelectRow
          label="On SIM"
          value={simSlot ?? 'unknown'}
          options={{
            ...Object.fromEntries(
              sims.map(({ slot }) => [slot, `SIM ${slot + 1}`]),
            ),
            unknown: 'Unknown',
          }}
          onChange={setSimChoice}
        />
        <SwitchRow
          label="Skips the screening service"
          isOn={skipsScreeningService}
          onChange={setSkipsScreeningService}
        />
        <SwitchRow
          label="Is delivered twice"
          isOn={isDeliveredTwice}
          onChange={setIsDeliveredTwice}
        />
      </details>
    </Card>
  );
};
