const { spawn } = require('node:child_process');
const path = require('node:path');

const { findFreePort, waitForUrl } = require('./processes');

module.exports = async function startServer() {
  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  globalThis.apiProcess = spawn('poetry', ['run', 'python', '-m', 'dev.acceptance_api'], {
    cwd: path.join(__dirname, '../../../server'),
    env: { ...process.env, API_PORT: apiPort, SMTP_PORT: smtpPort },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitForUrl(apiUrl, globalThis.apiProcess);
  Object.assign(process.env, { TEST_API_URL: apiUrl });
};
