module.exports = () => globalThis.previewServer.stopServer();
