import { useState } from 'react';
import { CollapsibleSection } from '../components/containers';
import { Button, TextInput } from '../components/controls';

export const OtherAppsSection = ({ simulator }) => {
  const [number, setNumber] = useState('+12025550143');

  return (
    <CollapsibleSection
      icon="apps"
      title="Other apps"
      summary="A tel: link, or a call from elsewhere"
    >
      <TextInput
        label="Number for the other app"
        type="tel"
        value={number}
        onChange={setNumber}
      />
      <div className="inline equal">
        <Button
          label="Open tel: link"
          onPress={() =>
            simulator.openTelLink(`tel:${encodeURIComponent(number)}`)
          }
        />
        <Button
          label="Start the call"
          isDisabled={number === '' || simulator.getCalls().length > 0}
          onPress={() => simulator.startCallFromOtherApp({ number })}
        />
      </div>
    </CollapsibleSection>
  );
};
