const HAIR_SHAPES = {
  short: {
    back: '',
    front: 'M30 42c-3-18 7-25 18-25s21 7 18 25c-3-9-8-12-18-12s-15 3-18 12z',
  },
  long: {
    back: 'M25 46c0-20 9-29 23-29s23 9 23 29l2 30H23z',
    front: 'M30 44c0-16 8-22 18-22s18 6 18 22c-8-2-15-7-19-14-3 7-9 12-17 14z',
  },
  curly: {
    back: 'M48 10c9-2 15 3 17 8 9 2 12 11 9 18 4 9-2 19-10 20H32c-8-1-14-11-10-20-3-7 0-16 9-18 2-5 8-10 17-8z',
    front: 'M30 40c1-12 8-17 18-17s17 5 18 17c-5-6-11-8-18-8s-13 2-18 8z',
  },
};

const drawPortrait = ({ background, skin, hair, shirt, hairShape }) => {
  const { back, front } = HAIR_SHAPES[hairShape];
  const svg = [
    '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">',
    `<rect width="96" height="96" fill="${background}"/>`,
    `<path d="${back}" fill="${hair}"/>`,
    `<path d="M14 96c1-17 14-24 34-24s33 7 34 24z" fill="${shirt}"/>`,
    `<path d="M41 58h14v14a7 7 0 0 1-14 0z" fill="${skin}"/>`,
    `<ellipse cx="48" cy="44" rx="17.5" ry="20" fill="${skin}"/>`,
    `<path d="${front}" fill="${hair}"/>`,
    '<path d="M41 44v2M55 44v2M43 54q5 4 10 0" fill="none" stroke="#2B1B17" stroke-width="2.5" stroke-linecap="round"/>',
    '</svg>',
  ].join('');
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};

/** Drawn faces, as data URIs. */
export const PORTRAITS = [
  ['#FFE3C2', '#8D5A3B', '#241713', '#D12C4B', 'curly'],
  ['#D6ECFA', '#F3CBA8', '#C58B3A', '#27628F', 'short'],
  ['#E8DDF7', '#E2AE84', '#3A2218', '#7B3FA0', 'long'],
  ['#D9F2E4', '#F1D0B0', '#17161C', '#0F7552', 'long'],
  ['#FDE0E4', '#B57A52', '#1E1A19', '#3E4A61', 'short'],
  ['#FFF1BF', '#EEC3A4', '#B9B6BE', '#C2603A', 'curly'],
].map(([background, skin, hair, shirt, hairShape]) =>
  drawPortrait({ background, skin, hair, shirt, hairShape }),
);
