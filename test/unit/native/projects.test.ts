import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

const readText = path => readFileSync(path, 'utf8');

function findFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

describe('the Xcode project', () => {
  const path = 'ios/Foyer.xcodeproj/project.pbxproj';
  const sections = xcode.project(path).parseSync().hash.project.objects;
  const objectsById = Object.assign({}, ...Object.values(sections));
  const getFilePath = reference => join('ios', reference.path.replaceAll('"', ''));

  function getBuildPhaseFiles(targetName, phaseType) {
    const target = Object.values(sections.PBXNativeTarget).find(({name}) => name === targetName);
    const phases = target.buildPhases.map(({value}) => objectsById[value]);
    const {files} = phases.find(({isa}) => isa === phaseType);
    return files.map(({value}) => getFilePath(objectsById[objectsById[value].fileRef]));
  }

  test('defines every object that it references', () => {
    const referencedIds = readText(path).match(/\b[0-9A-F]{24}\b/g);
    expect(referencedIds.filter(id => !objectsById[id])).toEqual([]);
  });

  test('references only files that exist, apart from those that CocoaPods generates', () => {
    const missingPaths = Object.values(sections.PBXFileReference)
      .filter(file => file.sourceTree === '"<group>"' && !file.path.includes('Pods-Foyer'))
      .map(getFilePath)
      .filter(filePath => !existsSync(filePath));
    expect(missingPaths).toEqual([]);
  });

  test.each(['Foyer', 'FoyerWidget'])('compiles every Swift file of %s', target => {
    expect(getBuildPhaseFiles(target, 'PBXSourcesBuildPhase').sort()).toEqual(
      findFiles(`ios/${target}`, /\.swift$/).sort(),
    );
  });

  test('bundles and registers every font of the app', () => {
    expect(getBuildPhaseFiles('Foyer', 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(findFiles('src/assets/fonts', /\.ttf$/)),
    );
    expect(plist.parse(readText('ios/Foyer/Info.plist')).UIAppFonts).toEqual(
      expect.arrayContaining([...readdirSync('src/assets/fonts'), 'MaterialDesignIcons.ttf']),
    );
  });
});

test.each([
  ...findFiles('android/app/src', /\.xml$/),
  ...findFiles('ios/Foyer', /\.(plist|entitlements|xcprivacy|storyboard)$/),
  ...findFiles('ios/FoyerWidget', /\.plist$/),
])('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

describe("Xcode's release settings check", () => {
  function runCheck(configuration, settingsText) {
    const projectDirectory = mkdtempSync(join(tmpdir(), 'foyer-'));
    mkdirSync(join(projectDirectory, 'ios'));
    writeFileSync(join(projectDirectory, 'phone.env'), settingsText);
    const result = spawnSync('ios/check-release-settings.sh', {
      encoding: 'utf8',
      env: {...process.env, CONFIGURATION: configuration, SRCROOT: join(projectDirectory, 'ios')},
    });
    rmSync(projectDirectory, {recursive: true});
    return result;
  }

  test.each([
    'SERVER_URL=',
    'SERVER_URL=http://foyer.example',
    '# SERVER_URL=https://foyer.example',
  ])('fails a release build with %s', settingsText => {
    expect(runCheck('Release', settingsText)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('SERVER_URL in phone.env'),
    });
  });

  test('passes a release build with an https URL', () => {
    expect(runCheck('Release', 'SERVER_URL=https://foyer.example').status).toBe(0);
  });

  test('passes a debug build without a URL', () => {
    expect(runCheck('Debug', 'SERVER_URL=').status).toBe(0);
  });
});
