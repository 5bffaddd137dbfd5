// An install from a git address runs `prepare` and not `prepack`, so the app is built here then.
// An install within a checkout builds nothing, and neither does npm's own within its clone.
const { INIT_CWD, npm_config_global, _PACOTE_NO_PREPARE_: isInNpmsClone } = process.env;

if (INIT_CWD !== process.cwd()) await import('./build.mjs');
else if (isInNpmsClone && npm_config_global === 'true') await import('./undo-global-link.mjs');
