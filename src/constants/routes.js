/** Routes of the root stack, with their params. */
export const ROUTES = {
  /** Onboarding or the tabs. */
  home: 'Home',
  /** Onboarding, opened again from a banner. */
  setup: 'Setup',
  /** `{ contactId }`, or `{ number }` for any number, saved or not. */
  contactDetail: 'ContactDetail',
  settings: 'Settings',
  /** `{ ruleId }` to edit a rule; `{ preset }` for a new one, where `preset` may be undefined. */
  scheduleRule: 'ScheduleRule',
  call: 'Call',
};

/** Routes of the tab navigator, with their params. */
export const TABS = {
  dashboard: 'Dashboard',
  /** Optional `{ number }`, which fills the field. */
  keypad: 'Keypad',
  /** Optional `{ filter }`: 'all', 'missed' or 'rejected'. */
  recents: 'Recents',
  /** Optional `{ filter }`: 'all' or a CallerTag. */
  contacts: 'Contacts',
  schedule: 'Schedule',
};
