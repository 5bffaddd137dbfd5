export { createPorts } from './browser/host';
