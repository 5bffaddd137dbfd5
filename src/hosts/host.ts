export { createPorts } from './phone/host';
