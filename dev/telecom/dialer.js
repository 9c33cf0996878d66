import { isServiceCode } from '../../src/utils/phoneNumber';
import { createServiceError, requirePermission } from '../device/serviceError';
import { isConnected } from './callMapper';

const REMOTE_ANSWER_DELAY_MS = 2000;
const NOTICE_DURATION_MS = 4000;

const VOICEMAIL_NUMBER = '+14155550100';
const EMERGENCY_NUMBERS = ['112', '911'];
const REGIONAL_EMERGENCY_NUMBERS = {
  AU: ['000'],
  DE: ['110'],
  GB: ['999'],
  JP: ['110', '118', '119'],
};
export const NO_SERVICE = {
  code: 'error',
  description: 'Mobile network not available.',
};

export const createDialer = ({ device, calls, lifecycle, engine }) => {
  const isEmergencyNumber = number =>
    [
      ...EMERGENCY_NUMBERS,
      ...(REGIONAL_EMERGENCY_NUMBERS[device.state.regionCode] ?? []),
    ].includes(number.replace(/[\s().-]/g, ''));

  const requireSim = simSlot => {
    if (!device.state.sims.some(sim => sim.slot === simSlot)) {
      throw createServiceError('sim_unavailable', `No SIM in slot ${simSlot}.`);
    }
  };

  const awaitRemoteAnswer = call => {
    const { sims, nextCallFailure } = device.state;
    const failure = sims.length === 0 ? NO_SERVICE : nextCallFailure;
    device.update({ nextCallFailure: null });
    if (failure) {
      lifecycle.disconnectCall(call, failure.code, failure.description);
      return;
    }
    device.clock.setTimer(() => {
      if (call.state === 'dialing' && device.state.isAutoAnswerEnabled) {
        lifecycle.connectCall(call);
      }
    }, REMOTE_ANSWER_DELAY_MS);
  };

  const dialOnSim = (call, simSlot) => {
    requireSim(simSlot);
    call.simSlot = simSlot;
    call.state = 'dialing';
    calls.publish();
    awaitRemoteAnswer(call);
  };

  const requireFreeLine = () => {
    const currentCalls = calls.getTopLevelCalls();
    if (currentCalls.length > 1 || !currentCalls.every(isConnected)) {
      throw createServiceError('call_failed', 'No line is free for a call.');
    }
  };

  const startOutgoingCall = ({ number, simSlot, isVoicemail = false }) => {
    requireFreeLine();
    const { sims } = device.state;
    const needsSim = simSlot === null && sims.length > 1;
    lifecycle.holdActiveCall();
    const call = lifecycle.startCall({
      number,
      isVoicemail,
      direction: 'outgoing',
      state: needsSim ? 'selectingSim' : 'dialing',
      simSlot: needsSim ? null : (simSlot ?? sims[0]?.slot ?? null),
    });
    if (!needsSim) {
      awaitRemoteAnswer(call);
    }
    return call.id;
  };

  const validateRequest = simSlot => {
    requirePermission(device, 'phone');
    if (simSlot !== null) {
      requireSim(simSlot);
    }
  };

  const showNotice = systemNotice => {
    device.update({ systemNotice });
    device.clock.setTimer(
      () => device.update({ systemNotice: null }),
      NOTICE_DURATION_MS,
    );
  };

  // The preloaded dialer shows an emergency call, so the app sees no call.
  const placeEmergencyCall = number => {
    const lastEmergencyCallAt = device.clock.now();
    device.records.placedCalls.push({ number, simSlot: null });
    showNotice(`The built-in phone app calls ${number}.`);
    engine.recordEmergencyCall(lastEmergencyCallAt);
    device.events.emit('emergencyCallRecorded', { lastEmergencyCallAt });
  };

  const placeCall = (number, simSlot) => {
    if (isEmergencyNumber(number)) {
      placeEmergencyCall(number);
      return;
    }
    validateRequest(simSlot);
    device.records.placedCalls.push({ number, simSlot });
    if (isServiceCode(number)) {
      showNotice(`The system shows the carrier’s reply to ${number}.`);
    } else {
      startOutgoingCall({ number, simSlot });
    }
  };

  const callVoicemail = simSlot => {
    validateRequest(simSlot);
    device.records.placedCalls.push({ isVoicemail: true, simSlot });
    startOutgoingCall({ number: VOICEMAIL_NUMBER, simSlot, isVoicemail: true });
  };

  return {
    isEmergencyNumber,
    placeCall,
    callVoicemail,
    startOutgoingCall,
    dialOnSim,
    failNextCall: (nextCallFailure = NO_SERVICE) =>
      device.update({ nextCallFailure }),
  };
};
