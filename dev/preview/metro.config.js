const { require: requireTypeScript } = require('tsx/cjs/api');

const createMetroConfig = require('../createMetroConfig');

const { handlePreviewApi } = requireTypeScript('../server/previewApi.ts', __filename);

const config = createMetroConfig(__dirname);

config.server.enhanceMiddleware = (handleMetro) => (request, response, next) =>
  handlePreviewApi(request, response, () => handleMetro(request, response, next));

module.exports = config;
