import { HOUR_MS } from '../../../src/constants/limits';
import { resolveProfileInForce } from '../../../src/screening/profileInForce';
import { getEnabledRules } from '../../../src/screening/ruleOccurrences';
import { flushPromises, launchStores } from '../../../test/launchStores';
import { getTag, readValues } from './model';

// Every action takes `(run, step)`. `run` is `{ simulator, injector, model, app }`.

const RULE_MINUTES = {
  morning: { startMinute: 8 * 60, endMinute: 12 * 60 },
  night: { startMinute: 20 * 60, endMinute: 6 * 60 },
};

// Not awaited, because an action never settles once its process has died.
const trackChange = ({ model }, values, result) => {
  model.attemptValues(values);
  result.then(isSaved => isSaved && model.confirmValues(values));
};

const setTag = (run, { number, tag }) => {
  const data = run.app.getData();
  const contact = data.addressBook.contacts.find(
    ({ numbers }) => numbers[0].normalized === number,
  );
  const target = contact ? { contactId: contact.id } : { normalized: number };
  trackChange(run, { [number]: tag }, data.setTag(target, tag));
};

const deleteData = ({ app, model }) => {
  model.attemptDeletion();
  app
    .getData()
    .deleteAllData()
    .then(isDeleted => isDeleted && model.confirmDeletion());
};

const syncContacts = ({ app }) => {
  app.getData().syncContacts();
};

const wrapWithSync = action => (run, step) => {
  syncContacts(run);
  action(run, step);
};

/** The owner's actions, which need a running app. */
export const APP_ACTIONS = {
  setTag,
  deleteData,
  syncContacts,
  setTagDuringSync: wrapWithSync(setTag),
  deleteDataDuringSync: wrapWithSync(deleteData),

  chooseProfile: ({ app, model }, { profile }) => {
    model.attemptValues({ profile });
    // Choosing the profile that a rule has put in force stores no choice.
    const confirmChoice = () =>
      model.confirmValues({ profile: readValues(app.getData()).profile });
    app
      .getData()
      .chooseProfile(profile)
      .then(isSaved => isSaved && confirmChoice());
  },
  setProfileEnd: ({ app, simulator }) => {
    app.getData().setProfileEnd(simulator.getTime() + HOUR_MS);
  },
  saveRule: (run, { ruleId, profile }) => {
    const result = run.app.getData().saveScheduleRule({
      id: ruleId,
      profile,
      days: [0, 1, 2, 3, 4, 5, 6],
      isEnabled: true,
      ...RULE_MINUTES[ruleId],
    });
    trackChange(run, { [ruleId]: profile }, result);
  },
  deleteRule: (run, { ruleId }) => {
    const result = run.app.getData().deleteScheduleRule(ruleId);
    trackChange(run, { [ruleId]: null }, result);
  },
  updateSetting: (run, { settingName, value }) => {
    const changes = { [settingName]: value };
    trackChange(run, changes, run.app.getData().updateSettings(changes));
  },
  finishOnboarding: ({ app }) => {
    app.getLaunch().finishOnboarding({ isSkipped: false });
  },
  resumeApp: ({ simulator }) => simulator.returnToForeground(),
};

const verifyScreening = ({ app, simulator }, number, event) => {
  const data = app.getData();
  const { profile } = resolveProfileInForce(
    {
      choices: data.profile,
      rules: getEnabledRules(data.schedule),
      lastEmergencyCallAt: null,
    },
    simulator.getTime(),
  );
  expect(event).toMatchObject({
    profile,
    callerTag: getTag(data, number ?? ''),
  });
};

/** What happens to the phone, whether or not the app is running. */
export const DEVICE_ACTIONS = {
  restartApp: async run => {
    run.app = await launchStores(run.simulator, run.injector.attachToProcess);
    run.model.verifyValues(run.app.getData());
  },
  closeApp: ({ injector }) => {
    injector.killProcess();
  },
  advanceClock: ({ simulator }, { minutes }) =>
    simulator.advanceClock(minutes * 60),
  saveDeviceContact: ({ simulator }, { number }) => {
    const contacts = simulator.getDeviceContacts();
    if (!contacts.some(({ numbers }) => numbers[0].raw === number)) {
      simulator.addDeviceContact({ displayName: 'Sam', numbers: [number] });
    }
  },
  changeContactIds: ({ simulator }) =>
    simulator.setDeviceContacts(
      simulator
        .getDeviceContacts()
        .map(contact => ({ ...contact, id: `${contact.id}+` })),
    ),

  receiveCall: async (run, { number }) => {
    const { simulator, injector, model, app } = run;
    const journalLength = simulator.getJournal().length;
    const isScreeningShownActive =
      injector.isProcessAlive &&
      !injector.hasMisreportedWrite &&
      !app.getData().isSnapshotInvalid;

    // Not awaited, so that the event is read before the app acknowledges it.
    simulator.receiveCall({ number });
    const event = simulator.getJournal()[journalLength];
    if (event) {
      model.recordEvent(event.id);
    }
    if (isScreeningShownActive) {
      verifyScreening(run, number, event);
    }
    simulator.endAllCalls();
    await flushPromises();
  },
};
