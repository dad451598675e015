import { exportApp, serve } from '../support/webExport';

const FOLDER = '.cache/web';

export default async function serveProductionExport() {
  if (!process.env.REUSE_EXPORT) exportApp('web', FOLDER);
  process.env.APP_URL = await serve(FOLDER);
}
