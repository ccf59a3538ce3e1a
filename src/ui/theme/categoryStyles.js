const PURPLE = { color: '#7C3AED', darkTint: '#C4A5FF' };
const BLUE = { color: '#0277BD', darkTint: '#38BDF8' };
const GREEN = { color: '#15803D', darkTint: '#4ADE80' };
const ORANGE = { color: '#C2410C', darkTint: '#FB923C' };
const OCHRE = { color: '#A16207', darkTint: '#FBBF24' };
const TEAL = { color: '#0F766E', darkTint: '#2DD4BF' };
const RED = { color: '#DC2626', darkTint: '#F87171' };
const SLATE = { color: '#475569', darkTint: '#A5B4C8' };

/**
 * `color` fills a disc behind a white glyph, and tints a bare glyph in the light theme.
 * `darkTint` tints a bare glyph in the dark theme. `icon` is a name for `Icon`.
 */
export const CATEGORY_STYLES = {
  toilet: { ...PURPLE, icon: 'material:human-male-female' },
  shower: { ...PURPLE, icon: 'material:shower-head' },
  laundromat: { ...PURPLE, icon: 'material:washing-machine' },
  water: { ...BLUE, icon: 'material:water' },
  spring: { ...BLUE, icon: 'material:waves' },
  campsite: { ...GREEN, icon: 'material:tent' },
  caravan_site: { ...GREEN, icon: 'material:rv-truck' },
  rest_area: { ...GREEN, icon: 'material:table-picnic' },
  fuel: { ...ORANGE, icon: 'material:gas-station' },
  ev_charger: { ...ORANGE, icon: 'material:ev-station' },
  cafe: { ...OCHRE, icon: 'material:coffee' },
  supermarket: { ...OCHRE, icon: 'material:cart' },
  atm: { ...OCHRE, icon: 'material:cash' },
  wifi: { ...TEAL, icon: 'material:wifi' },
  pharmacy: { ...RED, icon: 'material:pill' },
  emergency: { ...RED, icon: 'material:hospital-box' },
  parking: { ...SLATE, icon: 'material:parking' },
  other: { ...SLATE, icon: 'material:map-marker-star' },
};
