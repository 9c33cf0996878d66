import { isConnected } from './callMapper';

const END_CAUSE_BY_STATE = { ringing: 'rejected', selectingSim: 'canceled' };

/** The bridge's commands for one call. */
export const createCallCommands = ({ device, calls, lifecycle, dialer }) => {
  /** Runs `command` if the call exists and is in `requiredState` (null for any). */
  const runCommand = async (id, requiredState, command) => {
    const call = calls.findById(id);
    const isApplicable =
      call && (requiredState === null || call.state === requiredState);
    if (isApplicable && device.state.isDefaultDialer) {
      command(call);
      calls.publish();
    }
  };

  const answerCall = call => {
    const dialingCall = calls.findByState('dialing');
    if (dialingCall) {
      lifecycle.disconnectCall(dialingCall, 'local');
    }
    lifecycle.holdActiveCall();
    lifecycle.connectCall(call);
  };

  const endCall = call =>
    lifecycle.disconnectCall(call, END_CAUSE_BY_STATE[call.state] ?? 'local');

  const holdCall = call => {
    if (device.state.carrierCapabilities.canHold) {
      calls.setState(call, 'holding');
    }
  };

  const resumeCall = call => {
    const activeCall = calls.findByState('active');
    if (activeCall) {
      calls.setState(activeCall, 'holding');
    }
    calls.setState(call, 'active');
  };

  const swapCalls = () => {
    const heldCall = calls.findByState('holding');
    if (heldCall) {
      resumeCall(heldCall);
    }
  };

  const mergeCalls = () => {
    const members = calls.getTopLevelCalls().filter(isConnected);
    if (members.length < 2 || !device.state.carrierCapabilities.canMerge) {
      return;
    }
    const [{ direction, connectedAt, simSlot }] = members;
    const conference =
      members.find(call => call.isConference) ??
      calls.add({
        number: '',
        isConference: true,
        direction,
        connectedAt,
        simSlot,
      });
    members
      .filter(call => call !== conference)
      .forEach(call => {
        call.parentId = conference.id;
      });
    calls.setState(conference, 'active');
  };

  const separateCall = call => {
    const conference = calls.findById(call.parentId);
    if (!conference) {
      return;
    }
    call.parentId = null;
    call.state = 'active';
    calls.setState(conference, 'holding');
    lifecycle.removeCalls(lifecycle.dissolveSmallConference(conference));
  };

  return {
    answer: id => runCommand(id, 'ringing', answerCall),
    decline: id => runCommand(id, 'ringing', endCall),
    end: id => runCommand(id, null, endCall),
    hold: id => runCommand(id, 'active', holdCall),
    unhold: id => runCommand(id, 'holding', resumeCall),
    swap: id => runCommand(id, null, swapCalls),
    merge: id => runCommand(id, null, mergeCalls),
    separate: id => runCommand(id, null, separateCall),
    dtmf: (id, digit) =>
      runCommand(id, null, () => device.records.dtmfTones.push(digit)),
    continuePostDial: (id, shouldContinue) =>
      runCommand(id, null, call =>
        lifecycle.sendPostDialDigits(
          call,
          shouldContinue ? (call.postDialWait ?? '') : '',
        ),
      ),
    selectSim: (id, simSlot) =>
      runCommand(id, 'selectingSim', call => dialer.dialOnSim(call, simSlot)),
  };
};
