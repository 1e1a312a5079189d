const { startPreviewServer } = require("../../../scripts/preview/startPreviewServer");

module.exports = async () => {
    globalThis.previewServer = await startPreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
};
