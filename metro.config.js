const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// An inline require is a lookup at each use of an import. These directories loop over every claim.
const blockList = {};
for (const directory of [
  'src/domain/discrepancies',
  'src/domain/reconciliation',
  'src/state/discrepancies',
  'src/state/home',
  'src/state/records',
]) {
  for (const fileName of fs.readdirSync(path.join(__dirname, directory), { recursive: true })) {
    blockList[path.join(__dirname, directory, fileName)] = true;
  }
}

// Defers a module with only named imports to its first use, which keeps it out of the launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
