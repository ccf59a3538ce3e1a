import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XMLBuilder } from 'fast-xml-parser';

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' });

function formatElement({ tags = {}, nodeIds = [], members = [], ...attributes }) {
  return {
    ...Object.fromEntries(Object.entries(attributes).map(([name, value]) => [`@${name}`, value])),
    nd: nodeIds.map((id) => ({ '@ref': id })),
    member: members.map(({ wayId, role }) => ({ '@type': 'way', '@ref': wayId, '@role': role })),
    tag: Object.entries(tags).map(([key, value]) => ({ '@k': key, '@v': value })),
  };
}

/**
 * Returns OpenStreetMap XML for nodes (`{ id, lat, lon, tags, timestamp }`), ways
 * (`{ id, nodeIds, tags }`) and relations (`{ id, members: [{ wayId, role }], tags }`).
 */
export function formatOsmXml({ nodes = [], ways = [], relations = [] }) {
  return builder.build({
    osm: {
      '@version': '0.6',
      node: nodes.map(formatElement),
      way: ways.map(formatElement),
      relation: relations.map(formatElement),
    },
  });
}

/** Returns the result of `runTask(filePath)` for a temporary file, which it then deletes. */
export async function runWithTemporaryFile(fileName, content, runTask) {
  const directory = await mkdtemp(path.join(tmpdir(), 'wayside-test-'));
  try {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return await runTask(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
