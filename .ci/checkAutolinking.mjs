// Usage: node checkAutolinking.mjs <output of `react-native config`>
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const linkedPackages = readJson(process.argv[2]).dependencies;
const libraryNames = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native',
);

for (const name of libraryNames) {
  const directory = `node_modules/${name}`;
  const platforms = linkedPackages[name]?.platforms;
  if (existsSync(`${directory}/android`)) {
    assert.ok(platforms?.android, `${name} has Android code but is not autolinked`);
  }
  if (readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))) {
    assert.ok(platforms?.ios, `${name} has a podspec but is not autolinked`);
  }
}
console.log(`Autolinked ${Object.keys(linkedPackages).length} packages`);
