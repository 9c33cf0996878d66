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
