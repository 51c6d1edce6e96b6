import { serveWebBuild } from './web-build';

export default async function setUpWebBuild() {
  const { url, close } = await serveWebBuild();
  process.env.APP_URL = url;
  return close;
}
