export default {
  '*.{js,cjs}': ['eslint --fix --max-warnings 0', 'prettier --write'],
  '*.{json,md,css}': 'prettier --write',
};
