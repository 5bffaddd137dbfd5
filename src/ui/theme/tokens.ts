export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  mark: 3,
  picture: 10,
  control: 12,
  card: 14,
  sheet: 22,
  round: 999,
} as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  rail: 216,
  /** The window width from which the layout is the wide one. */
  wide: 840,
  column: 720,
  sheet: 460,
  /** Left free at the end of whatever scrolls, so that its last row can be moved clear of a toast. */
  toastRoom: 160,
} as const;

/** Width over height of a thumbnail. */
export const PHONE_SHAPE = 9 / 16;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;
