// Muted Google Maps styles with Google's own points of interest hidden, so that colour belongs to
// the pins.

export const LIGHT_MAP_COLORS = {
  land: '#F1F1EC',
  park: '#D3E8CF',
  water: '#B9D9F0',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  roadOutline: '#E2E2DC',
  label: '#6B7280',
};

export const DARK_MAP_COLORS = {
  land: '#1B1D23',
  park: '#17291F',
  water: '#12283B',
  road: '#2D3039',
  majorRoad: '#3D414D',
  roadOutline: '#1B1D23',
  label: '#8D919C',
};

function createMapStyle(colors) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.roadOutline }],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry.fill',
      stylers: [{ color: colors.majorRoad }],
    },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.label }],
    },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle(LIGHT_MAP_COLORS);
export const DARK_MAP_STYLE = createMapStyle(DARK_MAP_COLORS);
