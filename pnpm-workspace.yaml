# Metro and the native builds expect a flat node_modules.
nodeLinker: hoisted
# Lets every script install what it needs on a fresh clone.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
