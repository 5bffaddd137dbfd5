// An install from a git address runs `prepare` and not `prepack`, so the app is built here then.
// An install within a checkout builds nothing, and neither does npm's own within its clone.
const isInNpmsClone = Boolean(process.env._PACOTE_NO_PREPARE_);
const isGlobal = process.env.npm_config_global === 'true';

if (process.env.INIT_CWD !== process.cwd()) await import('./build.mjs');
else if (isInNpmsClone && isGlobal) await import('./undo-global-link.mjs');
