import { require as requireTypeScript } from 'tsx/cjs/api';

// mobile/ is a CommonJS package, and Node cannot see the `export *` names of such a module from an ES module.
export const TEXTS = {
  th: requireTypeScript('../../mobile/locales/th', import.meta.url),
  en: requireTypeScript('../../mobile/locales/en', import.meta.url),
};
