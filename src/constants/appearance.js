export const PROFILE_ICONS = {
  available: 'phone-ring',
  meeting: 'account-group',
  focus: 'target',
  blacklistOnly: 'flag',
  blockAll: 'phone-off',
};

/** `color` and `containerColor` name theme colors. */
export const TAG_APPEARANCE = {
  whitelist: {
    label: 'Whitelist',
    icon: 'star',
    color: 'whitelist',
    containerColor: 'whitelistContainer',
  },
  blacklist: {
    label: 'Blacklist',
    icon: 'flag',
    color: 'blacklist',
    containerColor: 'blacklistContainer',
  },
  untagged: { label: 'None' },
};

/** By the `kind` of a HistoryRow. `isAlert` colors the words as well as the icon. */
export const CALL_KIND_APPEARANCE = {
  incoming: { icon: 'call-received', color: 'whitelist' },
  rang: { icon: 'call-received', color: 'whitelist' },
  outgoing: { icon: 'call-made', color: 'secondaryText' },
  missed: { icon: 'call-missed', color: 'primary', isAlert: true },
  rejected: { icon: 'shield-remove', color: 'primary', isAlert: true },
  declined: { icon: 'phone-hangup', color: 'secondaryText' },
  blocked: { icon: 'cancel', color: 'secondaryText' },
};
