/** Directories of src/, top layer first. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['theme'],
  ['state'],
  ['backup', 'exports'],
  ['illustrations'],
  ['adapters'],
  ['services'],
  ['storage'],
  ['text'],
  ['domain'],
];

const FEATURES = ['bench', 'shelf', 'workshop', 'settings', 'launch'];

function listPaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: listPaths(layer),
  from: listPaths(LAYERS.slice(0, index + 1).flat()),
  message: `src/${layer.join(' and src/')} may import only from lower layers.`,
}));

const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to a lower layer.',
}));

const adapterZone = {
  target: [
    ...listPaths(LAYERS.flat().filter((directory) => directory !== 'adapters')),
    './src/Root.tsx',
    './src/registerApp.tsx',
  ],
  from: './src/adapters',
  message: 'Only index.ts imports adapters. Get the service from useServices().',
};

const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e'],
  message: 'Production code does not import development code.',
};

module.exports = { zones: [...layerZones, ...featureZones, adapterZone, developmentZone] };
