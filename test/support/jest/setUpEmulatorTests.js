import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { runTeardowns } from '../teardown.js';

// Tests provoke refusals and disconnections, each of which the SDK would log.
setLogLevel('silent');

// A cold Babel transform blocks the event loop for longer than the emulators keep an idle socket
// open, and the next request on that socket fails with EPIPE. So the Admin SDK reuses no socket,
// and fetch gets time to notice the closed ones before a file's first test.
http.globalAgent = new http.Agent({ keepAlive: false });
beforeAll(() => sleep(100));

afterEach(() => runTeardowns('test'));

afterAll(async () => {
  await runTeardowns('file');
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
});
