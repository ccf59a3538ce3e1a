/** Returns a `pickedFile` for the simulated device, with `fragment` inside its gpx element. */
export function createGpxFile(fragment, name = 'Lake tour.gpx') {
  return { name, bytes: [...Buffer.from(`<?xml version="1.0"?>\n<gpx>\n${fragment}\n</gpx>`)] };
}

/** Four waypoints, of which "Lighthouse" has the latitude 200. */
export const FILE_WITH_INVALID_WAYPOINT = createGpxFile(`
  <wpt lat="47.60" lon="9.90"><name>Harbour</name><desc>Pick up the van</desc></wpt>
  <wpt lat="200" lon="9.91"><name>Lighthouse</name></wpt>
  <wpt lat="47.62" lon="9.95"><name>Bed &amp; Bike</name><cmt>Gate shuts at 21:00</cmt></wpt>
  <wpt lat="47.66" lon="9.96"/>`);
