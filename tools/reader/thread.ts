import { serveReadings } from '@/hosts/node/reader/thread';
import { loadFromPackages } from './engine-files';

serveReadings(loadFromPackages);
