import { CollapsibleSection } from '../components/containers';

const MAX_LISTED_RECORDS = 5;
const MAX_LISTED_TONES = 30;
const SCREEN_LABELS = {
  appSettings: 'App settings',
  blockedNumbers: 'Blocked numbers',
  contactEditor: 'Contact editor',
  defaultApps: 'Default apps',
  fullScreenIntent: 'Full-screen alerts',
  messages: 'Messages',
  notifications: 'Notification settings',
};

const describePlacedCall = ({ number = 'Voicemail', simSlot }) =>
  simSlot === null ? number : `${number} on SIM ${simSlot + 1}`;

const describeScreen = ({ name, number }) =>
  [SCREEN_LABELS[name], number].filter(Boolean).join(' for ');

const formatNewestRecords = (records, describeRecord) =>
  records.slice(-MAX_LISTED_RECORDS).reverse().map(describeRecord).join('\n');

export const RecordsSection = ({ simulator }) => {
  const lastScreen = simulator.getOpenedScreens().at(-1);
  const valuesByLabel = {
    Dialed: formatNewestRecords(simulator.getPlacedCalls(), describePlacedCall),
    'Tones sent': simulator.getDtmfTones().slice(-MAX_LISTED_TONES).join(' '),
    Opened: formatNewestRecords(simulator.getOpenedScreens(), describeScreen),
    Clipboard: simulator.getClipboard(),
  };

  return (
    <CollapsibleSection
      icon="text-box-search"
      title="What the app asked of Android"
      summary={
        lastScreen
          ? `Last opened: ${describeScreen(lastScreen)}`
          : 'Dialed numbers, tones, system screens'
      }
    >
      <dl className="records">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <div key={label}>
            <dt className="hint">{label}</dt>
            <dd>{value || 'Nothing yet'}</dd>
          </div>
        ))}
      </dl>
    </CollapsibleSection>
  );
};
