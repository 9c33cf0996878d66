import { mapValues } from 'es-toolkit/object';
import { useState } from 'react';
import { COLLECTIONS } from '../../../src/store/persistence/collections';
import { CollapsibleSection } from '../components/containers';
import { Button, Select, SwitchRow } from '../components/controls';

const COMMON_FAULTS = {
  'storage.setMany': 'Saving to storage',
  'telecom.writePolicy': 'Saving the rules',
  'contacts.readAll': 'Reading contacts',
  'telecom.readCallLog': 'Reading the call log',
  'telecom.placeCall': 'Placing a call',
};
const COLLECTION_LABELS = mapValues(COLLECTIONS, ({ label }) => label);

export const FaultsSection = ({ simulator }) => {
  const [methodName, setMethodName] = useState('telecom.answer');
  const [collectionName, setCollectionName] = useState('contactTags');
  const failingMethods = simulator.getFailingMethods();
  const listedMethods = [
    ...new Set([...Object.keys(COMMON_FAULTS), ...failingMethods]),
  ];

  const damageAndRestart = () => {
    simulator.closeApp();
    simulator.damageStoredValue(collectionName);
    simulator.openApp();
  };

  return (
    <CollapsibleSection
      icon="flash-alert"
      title="Faults"
      summary={
        failingMethods.length > 0
          ? `Failing: ${failingMethods.join(', ')}`
          : 'Make storage or the bridge fail'
      }
    >
      <h3>Fails</h3>
      {listedMethods.map(name => (
        <SwitchRow
          key={name}
          label={COMMON_FAULTS[name] ?? name}
          isOn={failingMethods.includes(name)}
          onChange={isOn =>
            isOn ? simulator.failMethod(name) : simulator.restoreMethod(name)
          }
        />
      ))}
      <h3>Fail any method</h3>
      <div className="inline">
        <Select
          label="Method"
          value={methodName}
          options={Object.fromEntries(
            simulator.getMethodNames().map(name => [name, name]),
          )}
          onChange={setMethodName}
        />
        <Button
          label="Once"
          onPress={() => simulator.failMethod(methodName, { isOnce: true })}
        />
        <Button
          label="Always"
          onPress={() => simulator.failMethod(methodName)}
        />
      </div>
      <h3>Damage stored data</h3>
      <div className="inline">
        <Select
          label="Stored value"
          value={collectionName}
          options={COLLECTION_LABELS}
          onChange={setCollectionName}
        />
        <Button label="Damage and restart" onPress={damageAndRestart} />
      </div>
    </CollapsibleSection>
  );
};
