module.exports = function stopServer() {
  return global.testServer.stop();
};
