import { serveReadings } from '@/hosts/node/reader/serve';
import { loadFromPackages } from './engine-files';

serveReadings(loadFromPackages);
