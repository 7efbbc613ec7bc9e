const { startTestServer } = require('../../dev/testServer');

module.exports = async function startServer() {
  global.testServer = await startTestServer({ name: 'jest' });
  process.env.TEST_SERVER_URL = global.testServer.serverUrl;
};
