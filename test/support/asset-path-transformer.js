// A Jest transformer. Importing an audio file gives its path, so that a test can read its content.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
