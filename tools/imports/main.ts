import { checkImports } from './check';

const complaints = checkImports('.', ['src', 'test', 'tools', 'bench']);
for (const complaint of complaints) console.error(complaint);
if (complaints.length > 0) process.exitCode = 1;
