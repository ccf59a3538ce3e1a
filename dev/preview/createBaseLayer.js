import { GridLayer } from 'leaflet';

const TILE_SIZE = 256;
const TILE_EXTENT = 4096;

function createPath(features, layerName) {
  const path = new Path2D();
  for (const feature of features.filter(({ tags }) => tags.layer === layerName)) {
    for (const ring of feature.geometry) {
      const vertices = ring.map((vertex) =>
        vertex.map((value) => (value * TILE_SIZE) / TILE_EXTENT),
      );
      path.moveTo(...vertices[0]);
      vertices.forEach((vertex) => path.lineTo(...vertex));
    }
  }
  return path;
}

function drawLabels(context, features, colors) {
  Object.assign(context, {
    font: '500 12px Inter, sans-serif',
    textAlign: 'center',
    lineWidth: 3,
    strokeStyle: colors.land,
    fillStyle: colors.label,
  });
  for (const { tags, geometry } of features.filter((feature) => feature.tags.name)) {
    const [x, y] = geometry[0].map((value) => (value * TILE_SIZE) / TILE_EXTENT);
    context.strokeText(tags.name, x, y - 18);
    context.fillText(tags.name, x, y - 18);
  }
}

function drawTile(context, features, zoom, colors) {
  context.scale(devicePixelRatio, devicePixelRatio);
  for (const layerName of ['park', 'water']) {
    context.fillStyle = colors[layerName];
    context.fill(createPath(features, layerName));
  }
  const roadWidth = 3.2 * 1.65 ** (zoom - 15);
  const strokes = [
    ['road', colors.roadOutline, roadWidth + 1],
    ['majorRoad', colors.roadOutline, roadWidth * 1.8 + 2],
    ['road', colors.road, roadWidth],
    ['majorRoad', colors.majorRoad, roadWidth * 1.8 + 1],
  ];
  for (const [layerName, strokeStyle, lineWidth] of strokes) {
    Object.assign(context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' });
    context.stroke(createPath(features, layerName));
  }
  if (zoom >= 10 && zoom <= 13) drawLabels(context, features, colors);
}

/** Returns a Leaflet layer that draws the tiles of the base map server in `colors`. */
export function createBaseLayer(colors) {
  const BaseLayer = GridLayer.extend({
    createTile({ x, y, z: zoom }, reportTile) {
      const canvas = document.createElement('canvas');
      canvas.width = TILE_SIZE * devicePixelRatio;
      canvas.height = canvas.width;
      fetch(`${process.env.EXPO_PUBLIC_BASE_MAP_URL}/${zoom}/${x}/${y}`)
        .then((response) => response.json())
        .then((features) => drawTile(canvas.getContext('2d'), features, zoom, colors))
        .then(() => reportTile(null, canvas), reportTile);
      return canvas;
    },
  });
  return new BaseLayer();
}
