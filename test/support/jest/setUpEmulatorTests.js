import { deleteApp, getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { runTeardowns } from '../teardown.js';

// Tests provoke refusals and disconnections, each of which the SDK would log.
setLogLevel('silent');

afterEach(() => runTeardowns('test'));

afterAll(async () => {
  await runTeardowns('file');
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
});
