/// <reference types="jest" />
import { SCENARIOS } from '../scenarios';
import { deviceDriver } from './driver';
import { startAfresh } from './emulator';

beforeEach(startAfresh);

for (const [name, scenario] of Object.entries(SCENARIOS)) test(name, () => scenario(deviceDriver));
