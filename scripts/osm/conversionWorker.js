// The child process of convertInParallel.js. It answers each chunk of lines with one message.
import { convertToLocality, convertToPlace } from './convertFeature.js';
import { parseFeature } from './osmium.js';

// Ctrl-C reaches the whole process group; the parent finishes its writes and then ends this process.
process.on('SIGINT', () => {});

process.on('message', ({ lines, options }) => {
  const features = lines.map(parseFeature);
  process.send({
    placeRecords: features.map((feature) => convertToPlace(feature, options)).filter(Boolean),
    localityRecords: features.map(convertToLocality).filter(Boolean),
  });
});
