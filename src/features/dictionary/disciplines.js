/** In display order. Each id names a file in content/glossary and a translation. */
export const DISCIPLINE_ICONS = {
  structural: 'grid-outline',
  'site-safety': 'shield-checkmark-outline',
  'contracts-claims': 'reader-outline',
  geotechnical: 'layers-outline',
  'temporary-works': 'git-network-outline',
  'architecture-finishes': 'color-palette-outline',
  'building-services': 'flash-outline',
  'building-control': 'business-outline',
  'quantity-surveying': 'calculator-outline',
  'civil-roads': 'car-outline',
  'drainage-water': 'water-outline',
  'materials-testing': 'flask-outline',
  'fire-safety': 'flame-outline',
  'plant-tools': 'construct-outline',
  trades: 'people-outline',
  'land-planning': 'map-outline',
  surveying: 'locate-outline',
  environment: 'leaf-outline',
  'bim-mic': 'cube-outline',
};

export const DISCIPLINES = Object.keys(DISCIPLINE_ICONS);
