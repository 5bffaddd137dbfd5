import { rmSync } from 'node:fs';
import { drawSamples } from '../samples';

const SAMPLES = 'dist/samples';

rmSync(SAMPLES, { recursive: true, force: true });
void drawSamples(SAMPLES);
