// National numbers without their prefix. Several have fewer than 9 digits, so
// that they match only through normalization.
const NUMBERING_PLANS = [
  { regionCode: 'US', code: '1', prefix: '1', stems: ['212555', '312555'] },
  { regionCode: 'CA', code: '1', prefix: '1', stems: ['416555', '604555'] },
  { regionCode: 'GB', code: '44', prefix: '0', stems: ['207946', '740012'] },
  { regionCode: 'DE', code: '49', prefix: '0', stems: ['3023', '1512345'] },
  { regionCode: 'IN', code: '91', prefix: '0', stems: ['987654', '887654'] },
  { regionCode: 'BR', code: '55', prefix: '0', stems: ['1191234', '112345'] },
  { regionCode: 'IT', code: '39', prefix: '', stems: ['021234', '312345'] },
  { regionCode: 'AU', code: '61', prefix: '0', stems: ['49157', '25550'] },
  { regionCode: 'DK', code: '45', prefix: '', stems: ['3212', '2012'] },
  { regionCode: 'SG', code: '65', prefix: '', stems: ['6123', '8123'] },
];
const LINE_NUMBERS = ['0143', '0199'];
const SPECIAL_NUMBERS = [
  null,
  '',
  '-1',
  '-2',
  'Anonymous',
  '+',
  '911',
  '112',
  '611',
  '72975',
  '555-0143',
  '*123#',
  '+999123456789',
];

const SPELLINGS = [
  ({ code, national }) => `+${code}${national}`,
  ({ code, national }) => `+${code}${national}`,
  ({ national }) => national,
  ({ prefix, national }) => `${prefix}${national}`,
  ({ code, national }) => `${code}${national}`,
  ({ code, national }) => `00${code}${national}`,
  ({ code, national }) => `011 ${code} ${national}`,
  ({ code, prefix, national }) => `+${code} (${prefix})${national}`,
];

const replaceDigits = (text, zeroCodePoint) =>
  text.replace(/\d/g, digit =>
    String.fromCodePoint(zeroCodePoint + Number(digit)),
  );

const DECORATIONS = [
  text => text.replace(/(\d{3})(?=\d)/g, '$1-'),
  text => `\u202a${text}\u202c`,
  text => `${text} x12`,
  text => `${text} Ext. 7`,
  text => `${text},,12#`,
  text => `${text};34`,
  text => replaceDigits(text, 0x0660),
  text => replaceDigits(text, 0x06f0),
  text => replaceDigits(text, 0xff10).replace('+', '\uff0b'),
];

/**
 * Picks a region, and returns a function that spells one of a few local and
 * foreign numbers. They are few so that contacts and calls often share one.
 */
export const createNumberSource = random => {
  const localPlan = random.pickItem(NUMBERING_PLANS);
  const plans = [localPlan, localPlan, random.pickItem(NUMBERING_PLANS)];

  const pickNumber = () => {
    if (random.nextBoolean(0.1)) {
      return random.pickItem(SPECIAL_NUMBERS);
    }
    const plan = random.pickItem(plans);
    const national =
      random.pickItem(plan.stems) + random.pickItem(LINE_NUMBERS);
    const text = random.pickItem(SPELLINGS)({ ...plan, national });
    return random.nextBoolean(0.3) ? random.pickItem(DECORATIONS)(text) : text;
  };

  return {
    regionCode: random.nextBoolean(0.9) ? localPlan.regionCode : null,
    pickNumber,
  };
};
