import type { IconShape } from '@fruit/domain/catalog/icons';

/** Paths on a 32-point square, painted in this order. Only `body` takes the product's tint. */
export interface IconDrawing {
  behind?: string;
  body: string;
  flesh?: string;
  stone?: string;
  foliage?: string;
  lines?: string;
}

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const discs = (r: number, ...centres: [number, number][]) => centres.map(([x, y]) => disc(x, y, r)).join('');
const LEAF = 'M16 8c0-4 3-6 8-5c-1 4-4 6-8 5z';
const CALYX = 'M16 6l2 2.5l5-.5l-3 3l1 3.5l-5-2.5l-5 2.5l1-3.5l-3-3l5 .5z';

export const ICON_DRAWINGS: Record<IconShape, IconDrawing> = {
  apple: {
    body: 'M16 10c4-3 12-2 12 7c0 7-5 13-9 12c-2-.6-4-.6-6 0c-4 1-9-5-9-12c0-9 8-10 12-7z',
    foliage: LEAF,
    lines: 'M16 11c0-3-1-5-2-6',
  },
  pear: {
    body: 'M16 7c4 0 4 5 6 8s4 5 4 8c0 5-5 7-10 7s-10-2-10-7c0-3 2-5 4-8s2-8 6-8z',
    foliage: LEAF,
    lines: 'M16 8l-1-5',
  },
  citrus: { body: disc(16, 18.5, 11.5), foliage: LEAF, lines: 'M21 21v.2M23 17.5v.2M18 24v.2M22 24v.2' },
  lemon: {
    body: 'M4 25c1-2 0-4 1-7c2-7 9-12 17-11c2 0 4-1 5 0s0 3 1 6c0 8-7 15-16 14c-3 0-5 1-7 0z',
    lines: 'M9 18c1-3 3-5 6-6',
  },
  peach: {
    body: 'M16 9c6-3 12 2 12 9s-7 11-12 12c-5-1-12-5-12-12s6-12 12-9z',
    foliage: LEAF,
    lines: 'M16 9c4 5 4 13 1 18',
  },
  cherry: {
    body: discs(6, [9, 23], [23, 24]),
    foliage: 'M18 4c3-2 8-1 11 3c-4 2-9 1-11-3z',
    lines: 'M9 18c1-6 4-11 9-14c0 5 2 11 5 15',
  },
  berry: {
    behind: 'M19 11c0-5 4-8 10-8c0 5-4 9-10 8z',
    body: discs(6, [15, 12], [9, 23], [22, 22]),
    lines: 'M7.5 22h3M9 20.5v3M20.5 21h3M22 19.5v3M13.5 11h3M15 9.5v3',
  },
  bramble: {
    body: discs(3.6, [16, 26], [12, 21], [20, 21], [8.5, 14], [23.5, 14], [16, 15]),
    foliage: 'M16 3l2 4l6-1l-3 5h-10l-3-5l6 1z',
  },
  strawberry: {
    body: 'M16 9c7-2 12 1 11 7c-1 7-7 14-11 14s-10-7-11-14c-1-6 4-9 11-7z',
    foliage: 'M16 3l2 4l7-1l-4 4l1 3l-6-2l-6 2l1-3l-4-4l7 1z',
    lines: 'M11 17v1M16 16v1M21 17v1M13.5 22v1M18.5 22v1',
  },
  grapes: {
    body: discs(3.7, [16, 26.5], [12.2, 20], [19.8, 20], [8.4, 13.4], [16, 13.4], [23.6, 13.4]),
    foliage: LEAF,
    lines: 'M16 10l-2-7',
  },
  melon: { body: disc(16, 17, 12.5), lines: 'M16 4.5v25M16 4.5c-9 5-9 20 0 25c9-5 9-20 0-25l2-2.5' },
  slice: {
    behind: 'M1 11h30a15 15 0 0 1-30 0z',
    body: 'M4.5 11h23a11.5 11.5 0 0 1-23 0z',
    lines: 'M10 15l-.5 1M16 17v1.2M22 15l.5 1',
  },
  banana: { body: 'M23 3l3 1v4c5 11-4 24-21 19l-2-4c11 1 20-4 20-15z', lines: 'M6 24.5c11 2 19-4 19-13' },
  pineapple: {
    behind: 'M12 13l-4-8l5 2l3-6l3 6l5-2l-4 8z',
    body: 'M16 11c6 0 8 4 8 10s-3 9-8 9s-8-3-8-9s2-10 8-10z',
    lines: 'M11 14l12 11M21 14l-12 11M9 20l9 9M23 20l-9 9',
  },
  avocado: {
    behind: 'M16 2c6 0 6 6 9 12c4 9-1 16-9 16s-13-7-9-16c3-6 3-12 9-12z',
    body: 'M16 4.5c4 0 4 5 7 11c3 7-1 12-7 12s-10-5-7-12c3-6 3-11 7-11z',
    stone: disc(16, 20, 4.5),
  },
  oval: {
    body: 'M19 7c7 1 9 8 6 14s-10 10-16 7s-4-8-2-12s6-10 12-9z',
    foliage: 'M19 8c0-4 4-6 9-4c-2 4-5 5-9 4z',
    lines: 'M10 19c1-3 3-6 5-7',
  },
  half: {
    body: disc(16, 16, 13),
    flesh: disc(16, 16, 7.5),
    lines: 'M16 11.5v1M16 19.5v1M11.5 16h1M19.5 16h1M13 13l.5.5M19 19l-.5-.5M19 13l-.5.5M13 19l.5-.5',
  },
  fig: {
    body: 'M14 6h4c1 6 9 7 9 15c0 6-6 8-11 8s-11-2-11-8c0-8 8-9 9-15z',
    foliage: 'M14 7l1-5h3v5z',
    lines: 'M14 13c-4 4-4 9-2 13M18 13c4 4 4 9 2 13',
  },
  crowned: { body: 'M12 8l-1-5l3 2l2-3l2 3l3-2l-1 5a11.2 11.2 0 1 1-8 0z', lines: 'M9 18c0-3 2-5 4-6' },
  nut: {
    body: 'M16 3c4 4 11 8 11 17c0 6-5 9-11 9s-11-3-11-9c0-9 7-13 11-17z',
    flesh: 'M6 24c6-4 14-4 20 0c-2 4-6 5-10 5s-8-1-10-5z',
    lines: 'M13 11c-2 2-3 5-3 7M19 11c2 2 3 5 3 7',
  },
  tomato: { body: 'M16 8c8-1 13 3 13 10s-6 11-13 11s-13-4-13-11s5-11 13-10z', foliage: CALYX, lines: 'M16 8l1-5' },
  pepper: {
    body: 'M16 9c5-3 12-1 11 6c-1 5-1 14-6 14l-2-1c-2 2-4 2-6 0l-2 1c-5 0-5-9-6-14c-1-7 6-9 11-6z',
    foliage: 'M14 10c0-4 1-7 5-8l1 2c-2 1-2 3-2 6z',
    lines: 'M12 13c-1 5 0 10 1 15M20 13c1 5 0 10-1 15',
  },
  chili: {
    body: 'M19 9c3-2 8 0 8 4c0 10-12 18-24 15c9-3 13-9 16-19z',
    foliage: 'M18 10c1-2 3-3 4-3c0-3 2-5 5-5v2c-2 0-2 2-2 4c2 1 3 3 2 5z',
  },
  eggplant: {
    body: 'M20 7l6 5c-1 9-7 18-15 18c-7 0-10-9-3-13c5-3 9-5 12-10z',
    foliage: 'M16 10c2-3 4-4 7-4l3-4l2 2l-2 4c2 2 2 5 0 8l-2-4l-3 1v-3z',
  },
  cucumber: {
    body: 'M21 5c4-3 9 1 7 6c-3 7-9 14-17 17c-6 2-9-4-5-7c6-4 11-9 15-16z',
    lines: 'M9 24c6-4 12-9 15-15M27 5l2-2',
  },
  pumpkin: {
    behind: 'M14 10l1-7l4 1l-1 6z',
    body: 'M16 9c7-3 14 2 14 10s-6 11-14 10c-8 1-14-2-14-10s7-13 14-10z',
    lines: 'M16 9c-8 3-8 17 0 20c8-3 8-17 0-20',
  },
  corn: {
    body: 'M16 2c4 0 6 7 6 14s-2 12-6 12s-6-5-6-12s2-14 6-14z',
    foliage: 'M16 30c-8 0-9-8-11-16c6 1 10 6 11 11c1-5 5-10 11-11c-2 8-3 16-11 16z',
    lines: 'M14 5v12M18 5v12M11.5 9h9M11 13h10',
  },
  carrot: {
    behind: 'M20 11l0-9l4 5l5-4l-3 6l5 2l-9 2z',
    body: 'M16 9c4-2 9 3 7 7c-3 5-13 11-20 13c2-7 8-17 13-20z',
    lines: 'M13 14l3 2M15 21l2 1.5M9 21l2 1.5',
  },
  beet: {
    behind: 'M14 13c-5-3-7-7-6-10c4 0 7 3 8 6c1-3 4-6 8-6c1 3-1 7-6 10z',
    body: 'M16 11c6 0 9 3 9 7c0 6-7 7-9 13c-2-6-9-7-9-13c0-4 3-7 9-7z',
    lines: 'M10 18h4M18 21h3',
  },
  potato: {
    body: 'M18 7c7-2 12 3 11 9s-6 8-11 10s-14 2-15-5s8-12 15-14z',
    lines: 'M10 19h1M17 13h1M22 18h1M16 22h1M23 12h.5',
  },
  onion: {
    body: 'M14 3l2 2l2-2c0 8 10 8 10 17c0 6-6 9-12 9s-12-3-12-9c0-9 10-9 10-17z',
    lines: 'M15 10c-6 6-6 14-1 19M17 10c6 6 6 14 1 19',
  },
  leek: {
    body: 'M12 20l-6-16l5-1l5 10l1-11l4 1l-1 9l5-7l3 3l-9 12z',
    flesh: 'M12 19h7v7c0 5-7 5-7 0z',
    lines: 'M13 30l-1 1M18 30l1 1',
  },
  spears: {
    body: 'M8 29v-17c-2-2 0-6 2-8c2 2 4 6 2 8v17zM14 29v-19c-2-2 0-6 2-8c2 2 4 6 2 8v19zM20 29v-17c-2-2 0-6 2-8c2 2 4 6 2 8v17z',
    flesh: 'M7 19h18v4h-18z',
  },
  cabbage: {
    body: disc(16, 16.5, 13),
    lines: 'M4 12c9 0 14 7 13 17M28 12c-6 0-10 3-13 6M10 13c1-7 11-7 12 0M7 19l6 5M25 19l-5 5',
  },
  floret: {
    behind: 'M9 17l4 8v5h6v-5l4-8z',
    body: 'M9 9c1-8 13-8 14 0c9 0 8 13-1 11c-3 3-9 3-12 0c-9 2-10-11-1-11z',
    lines: 'M9 9c2 0 3 1 4 2M23 9c-2 0-3 1-4 2M13 16c2-2 4-2 6 0',
  },
  leaf: { body: 'M27 3c4 13-3 26-18 22c-8-11 3-21 18-22z', lines: 'M4 30l18-20M11 22v-8M16 17v-6M12 21h8M17 16h6' },
  sprig: {
    body: 'M16 13c-5-4-3-9 0-11c3 2 5 7 0 11zM16 19c-6 1-10-3-11-8c6-1 10 3 11 8zM16 19c6 1 10-3 11-8c-6-1-10 3-11 8zM16 27c-6 1-9-2-11-6c5-2 9 1 11 6zM16 27c6 1 9-2 11-6c-5-2-9 1-11 6z',
    lines: 'M16 9v22',
  },
  pod: {
    body: 'M27 4c4 13-7 27-24 24c2-12 11-21 24-24z',
    lines: `${discs(2.7, [11.5, 22], [17, 17.5], [22, 12])}M27 4l2-2`,
  },
  mushroom: {
    body: 'M3 18c0-9 6-14 13-14s13 5 13 14c-8 3-18 3-26 0z',
    flesh: 'M12.5 18h7l1.5 9c0 3-10 3-10 0z',
    lines: 'M8 13c1-2 3-4 5-5',
  },
  artichoke: {
    behind: 'M14 24h4v7h-4z',
    body: 'M16 2c6 3 11 8 11 14s-5 10-11 10s-11-4-11-10s5-11 11-14z',
    lines: 'M5 15c6 0 10 4 11 11c1-7 5-11 11-11M9 8c4 2 6 5 7 9c1-4 3-7 7-9M11 17l5-4l5 4',
  },
};
