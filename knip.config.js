// knip expects expo-updates wherever `updates.enabled` is not false, and cannot evaluate the config.
const IMPLIED_DEPENDENCIES = ['expo-updates'];

export default {
  workspaces: {
    '.': {
      entry: ['scripts/*.js', 'scripts/osm/conversionWorker.js', 'bench/*.js'],
      project: ['*.{js,cjs}', '{src,scripts,bench,test}/**/*.{js,cjs}'],
      // jest.config.js passes these to babel-jest as options.
      ignoreDependencies: [
        ...IMPLIED_DEPENDENCIES,
        '@babel/preset-env',
        'babel-plugin-transform-import-meta',
      ],
    },
    functions: { project: ['**/*.js'] },
    dev: {
      entry: ['commands/*.js', 'screenshots/scenes/*.js'],
      project: ['**/*.js'],
      ignoreDependencies: IMPLIED_DEPENDENCIES,
    },
  },
};
