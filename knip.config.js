export default {
  workspaces: {
    '.': {
      entry: ['scripts/*.js', 'scripts/osm/conversionWorker.js', 'bench/**/*.js'],
      project: ['*.js', '{src,scripts,bench,test}/**/*.{js,cjs}'],
    },
    functions: { project: ['**/*.js'] },
    dev: { entry: ['commands/*.js', 'screenshots/scenes/*.js'], project: ['**/*.js'] },
  },
};
