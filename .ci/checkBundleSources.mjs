// Usage: node checkBundleSources.mjs <source map of a release bundle>
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';

const FORBIDDEN_PATH_PATTERN = /^(dev|test|bench|server|node_modules\/react-native-web)\//;

const {sources} = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const paths = sources.map(source => relative(process.cwd(), source));

assert.ok(paths.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
const forbiddenPaths = paths.filter(path => FORBIDDEN_PATH_PATTERN.test(path));
assert.ok(forbiddenPaths.length === 0, `The release bundle contains ${forbiddenPaths.join(', ')}`);
