import { startSharedTestServer } from '../testServer';
import { exportPreview, servePreview } from './previewExport';

export default async function setUpTests() {
  const [testServer, exportDirectory] = await Promise.all([
    startSharedTestServer(),
    exportPreview('dist', ['--no-minify']),
  ]);
  const stopPreview = await servePreview(exportDirectory);

  return async () => {
    stopPreview();
    await testServer.stop();
  };
}
