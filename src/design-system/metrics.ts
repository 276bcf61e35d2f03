export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  tag: 6,
  thumbnail: 12,
  control: 16,
  card: 20,
  header: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  iconDisc: 44,
  progressBar: 6,
  maxDialogWidth: 460,
  maxContentWidth: 640,
} as const;

export const iconSizes = { small: 14, medium: 20, large: 24, hero: 40 } as const;

export const shadows = {
  card: '0px 2px 10px rgba(17, 37, 82, 0.06)',
  raised: '0px 4px 12px rgba(17, 37, 82, 0.22)',
} as const;
