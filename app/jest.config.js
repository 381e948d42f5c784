const SUPPORT = '<rootDir>/test/phone/support';

/** These ship only as ES modules or as source. */
const UNCOMPILED = [
  '@formatjs',
  '@gorhom',
  '@op-engineering',
  'kdbush',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'sonner-native',
  'supercluster',
  'yocto-queue',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...otherPatterns] = preset.transformIgnorePatterns;
  const [babelJest, options] = preset.transform['\\.[jt]sx?$'];
  const babel = [babelJest, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['<rootDir>/test/phone/*.test.tsx', `<rootDir>/test/phone/${platform}/*.test.tsx`],
    testEnvironment: `${SUPPORT}/environment.mjs`,
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SUPPORT}/set-up.ts`],
    transform: { '\\.m?[jt]sx?$': babel },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
