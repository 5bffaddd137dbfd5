// An install from a git address runs `prepare` and not `prepack`, so the app is built here then.
// An install within a checkout builds nothing.
if (process.env.INIT_CWD !== process.cwd()) await import('./build.mjs');
