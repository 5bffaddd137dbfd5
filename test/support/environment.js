const { TestEnvironment } = require('jest-environment-node');

/** In Jest's sandbox, Node's own errors are no instances of `Error`, which libraries rely on. */
module.exports = class extends TestEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.Error = Error;
  }
};
