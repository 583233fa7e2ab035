const { stopProcess } = require('./processes');

module.exports = async function stopServer() {
  await stopProcess(globalThis.apiProcess);
};
