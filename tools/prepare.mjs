// An install from a git address runs `prepare` and not `prepack`, so the app is built here then.
// An install within a checkout builds nothing.
import { execSync } from 'node:child_process';

if (process.env.INIT_CWD !== process.cwd())
  execSync('npm run -s build --global=false', { stdio: 'inherit' });
