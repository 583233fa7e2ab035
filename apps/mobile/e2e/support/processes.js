const { once } = require('node:events');
const { createServer } = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitForUrl(url, serverProcess) {
  while (!(await fetch(url).catch(() => null))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The server for ${url} exited with code ${serverProcess.exitCode}.`);
    }
    await sleep(200);
  }
}

async function stopProcess(serverProcess) {
  if (serverProcess.kill('SIGINT')) {
    await once(serverProcess, 'exit');
  }
}

module.exports = { findFreePort, stopProcess, waitForUrl };
