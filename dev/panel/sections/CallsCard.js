import { Card } from '../components/containers';
import { Button } from '../components/controls';

const STATE_LABELS = {
  selectingSim: 'Waiting for a SIM',
  dialing: 'Dialing',
  ringing: 'Ringing',
  active: 'Active',
  holding: 'On hold',
  disconnected: 'Ended',
};

const RemoteActions = ({ simulator, call }) =>
  call.state === 'dialing' ? (
    <>
      <Button
        label="Pick up"
        onPress={() => simulator.answerRemotely(call.id)}
      />
      <Button label="Busy" onPress={() => simulator.signalBusy(call.id)} />
    </>
  ) : (
    <>
      {call.startedAt && (
        <Button
          label="Lose signal"
          onPress={() => simulator.dropCall(call.id)}
        />
      )}
      <Button
        label="Hang up"
        onPress={() => simulator.hangUpRemotely(call.id)}
      />
    </>
  );

export const CallsCard = ({ simulator }) => {
  const calls = simulator.getCalls().filter(call => !call.isConference);
  if (calls.length === 0) {
    return null;
  }

  return (
    <Card
      title="The other end"
      aside={
        calls.length > 1 && (
          <Button label="Hang up all" onPress={simulator.endAllCalls} />
        )
      }
    >
      {calls.map(call => (
        <div key={call.id} className="inline">
          <span className="lines">
            <strong>
              {call.callerName || call.number || 'Private number'}
            </strong>
            <span className="hint">
              {STATE_LABELS[call.state]}
              {call.parentId && ' in the conference'}
            </span>
          </span>
          <RemoteActions simulator={simulator} call={call} />
        </div>
      ))}
    </Card>
  );
};
