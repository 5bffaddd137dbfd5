// Loaded into a launcher under test. Each message from the test moves its clock on.
const { now } = Date;
let offset = 0;
Date.now = () => now() + offset;
if (require('node:worker_threads').isMainThread) {
  process.on('message', (milliseconds) => process.send((offset += milliseconds)));
  process.channel?.unref();
}
