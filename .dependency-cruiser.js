// ESLint's own rule against cycles skips imports of types.
module.exports = {
  forbidden: [{ name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } }],
  options: { tsPreCompilationDeps: true, includeOnly: '^src/', exclude: '\\.test\\.' },
};
