const HERO_COLORS = {
  heroGradient: ['#1E4D2B', '#23694A'],
  onHero: '#FFFFFF',
  onHeroMuted: '#DCEEE2',
  heroOverlay: 'rgba(255, 255, 255, 0.18)',
  heroAccent: '#7CC29A',
  heroButtonText: '#1E4D2B',
  onTabBar: '#CFDDD3',
};

export const LIGHT_THEME = {
  ...HERO_COLORS,
  primary: '#1E4D2B',
  onPrimary: '#FFFFFF',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceTint: '#EEF5F0',
  text: '#16261C',
  textMuted: '#5A6F62',
  border: '#E1EAE4',
  borderStrong: '#7F9487',
  chip: '#E8EFEB',
  band: '#DCEEE2',
  bandStrong: '#9ACBA8',
  danger: '#C62828',
  dangerTint: '#FCEEED',
  tabBar: '#1E4D2B',
  activeTab: '#FFFFFF',
  onActiveTab: '#1E4D2B',
  scrim: 'rgba(10, 20, 14, 0.52)',
  cardShadow: '0px 2px 8px rgba(22, 38, 28, 0.05)',
  floatingShadow: '0px 8px 20px rgba(22, 38, 28, 0.18)',
  breakfast: { foreground: '#A8520F', background: '#FDF6EF', track: '#F6E2CC' },
  coffee: { foreground: '#6D4C41', background: '#F8F3F0', track: '#E9DDD6' },
  mineral: { foreground: '#1565C0', background: '#F3F8FF', track: '#D9E8FA' },
  neutral: { foreground: '#1E4D2B', background: '#EEF5F0', track: '#DCEEE2' },
};

export const DARK_THEME = {
  ...HERO_COLORS,
  primary: '#9AD3AB',
  onPrimary: '#0E2415',
  background: '#0D1511',
  surface: '#16211A',
  surfaceTint: '#1B2B21',
  text: '#E9F1EB',
  textMuted: '#9DB2A4',
  border: '#27382D',
  borderStrong: '#667C6E',
  chip: '#213127',
  band: '#1F3A29',
  bandStrong: '#3F7351',
  danger: '#FF9A90',
  dangerTint: '#331D1B',
  tabBar: '#1B3324',
  activeTab: '#9AD3AB',
  onActiveTab: '#0E2415',
  scrim: 'rgba(0, 0, 0, 0.66)',
  cardShadow: '0px 2px 8px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0px 8px 20px rgba(0, 0, 0, 0.45)',
  breakfast: { foreground: '#F2B074', background: '#271D13', track: '#44311D' },
  coffee: { foreground: '#D7B5A3', background: '#231C19', track: '#3D302A' },
  mineral: { foreground: '#8FBFF7', background: '#131F2C', track: '#21364D' },
  neutral: { foreground: '#9AD3AB', background: '#1B2B21', track: '#1F3A29' },
};

// Android selects a bundled font file by family name and ignores fontWeight.
export const FONTS = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 36 },
  largeHeading: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 27 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 15 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 15 },
};

export const SCREEN_MARGIN = 20;
export const CARD_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const RADII = { card: 20, button: 16, field: 14, tile: 12, sheet: 32, pill: 999 };
export const MODAL_TRANSITION_MS = 220;
