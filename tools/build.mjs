// Builds those parts of the app whose inputs have changed. They are listed under "wireit" in package.json.
import { execSync } from 'node:child_process';
import './install.mjs';

execSync('npm run -s build:parts --global=false', {
  // Stdout is left to the command that waits for the build, which may be printing JSON.
  stdio: ['ignore', 2, 2],
  // Wireit would otherwise keep ten earlier copies of each part, and the engine alone has 60 MB.
  env: { ...process.env, WIREIT_CACHE: 'none' },
});
