// Callers of the `onboarded` scenario, as the network delivers their numbers.
export const WHITELISTED = { name: 'Maya Okafor', number: '+14155550132' };
export const BLACKLISTED = { name: 'Priya Nayak', number: '+12125550177' };
export const UNTAGGED = { name: 'Daniel Reyes', number: '+16292550148' };
export const UNKNOWN = { name: '(646) 555-0119', number: '+16465550119' };
