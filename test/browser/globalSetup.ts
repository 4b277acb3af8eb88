import { serveApp } from '../../scripts/web/serve';

export default async function globalSetup() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
