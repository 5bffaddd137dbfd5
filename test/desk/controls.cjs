// Loaded into a launcher under test, so that the test can play the machine's part.
const { isMainThread, Worker } = require('node:worker_threads');

const { now } = Date;
const { postMessage } = Worker.prototype;
let offset = 0;
let held = null;
let crashing = false;

Date.now = () => now() + offset;

Worker.prototype.postMessage = function (message, transfer) {
  const send = () => postMessage.call(this, message, transfer);
  if (message?.path?.[0] !== 'read') return send();
  if (held) return held.push(send);
  if (!crashing) return send();
  crashing = false;
  void this.terminate();
};

const CONTROLS = {
  passTime: (milliseconds) => (offset += milliseconds),
  holdReading: () => (held = []),
  releaseReading() {
    for (const send of held) send();
    held = null;
  },
  crashNextReading: () => (crashing = true),
};

if (isMainThread) {
  process.on('message', ([name, value]) => {
    CONTROLS[name](value);
    process.send('done');
  });
  process.channel?.unref();
}
