// Loaded into a launcher under test, so that the test can play the machine's part.
const { subscribe } = require('node:diagnostics_channel');

const { now } = Date;
let offset = 0;
let held = null;
let crashing = false;

Date.now = () => now() + offset;

function interceptReadings(reader) {
  const { send: deliver } = reader;
  reader.send = (message, ...rest) => {
    const send = () => deliver.call(reader, message, ...rest);
    if (message?.path?.[0] !== 'read') return send();
    if (held) return held.push(send);
    if (!crashing) return send();
    crashing = false;
    reader.kill('SIGKILL');
  };
}

// A child is announced as it is made, and gets its `send` a moment later.
subscribe('child_process', ({ process: child }) => queueMicrotask(() => interceptReadings(child)));

const CONTROLS = {
  passTime: (milliseconds) => (offset += milliseconds),
  holdReading: () => (held = []),
  releaseReading() {
    for (const send of held) send();
    held = null;
  },
  crashNextReading: () => (crashing = true),
};

process.on('message', ([name, value]) => {
  CONTROLS[name](value);
  process.send('done');
});
process.channel?.unref();
