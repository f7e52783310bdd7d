// Checks the native projects as far as is possible without Xcode or the Android SDK.
// Nothing here resolves a platform API's name or type.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XcodeProject } from '@bacons/xcode';

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const COMPILED_EXTENSIONS = ['.java', '.kt', '.m', '.mm', '.swift'];
const FORBIDDEN_APIS = {
  'can send audio to a server': /\b(SFSpeechRecognizer|createSpeechRecognizer)\b/,
  'can write audio to a file':
    /\b(AVAudioRecorder|AVAudioFile|AVAssetWriter|(Ext)?AudioFile\w+|MediaMuxer)\b|MediaRecorder\(/,
  'writes a file':
    /\b(FileOutputStream|RandomAccessFile|openFileOutput|FileHandle|FileManager)\b|\bFile\(|\.write\(to(File)?:/,
  'writes a log': /\b(NSLog|os_log|Logger|RCTLog\w*|print|println|debugPrint)\(|\bLog\.\w+\(/,
  'opens a connection': /\b(NSURLSession|URLSession|NWConnection|HttpURLConnection|Socket)\b/,
};

process.chdir(path.resolve(import.meta.dirname, '..'));
const packageJson = JSON.parse(readFileSync('package.json', 'utf8'));
const iosPaths = listSourcePaths('ios/Stillnote');
const androidPaths = listSourcePaths('android/app/src');
const sourcePaths = [...iosPaths, ...androidPaths];

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(name => COMPILED_EXTENSIONS.includes(path.extname(name)))
    .map(name => path.join(directory, name));
}

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function runNode(commandArguments) {
  return execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

function checkSyntax() {
  registerDynamicLanguage({ kotlin, swift });
  return sourcePaths
    .filter(sourcePath => path.extname(sourcePath) in LANGUAGES)
    .flatMap(sourcePath => {
      const root = parse(LANGUAGES[path.extname(sourcePath)], readText(sourcePath)).root();
      // The parser recovers from a missing token by inserting an empty one.
      return root
        .findAll({ rule: { any: [{ kind: 'ERROR' }, { pattern: '$$NODE', regex: '^$' }] } })
        .map(node => `${sourcePath}:${node.range().start.line + 1}: syntax error`);
    });
}

function checkForbiddenApis() {
  return sourcePaths.flatMap(sourcePath =>
    Object.entries(FORBIDDEN_APIS).flatMap(([reason, pattern]) => {
      const match = readText(sourcePath).match(pattern);
      return match ? [`${sourcePath}: ${match[0]} ${reason}`] : [];
    }),
  );
}

function checkXcodeProject() {
  const project = XcodeProject.open('ios/Stillnote.xcodeproj/project.pbxproj');
  const compiledPaths = project.rootObject
    .getMainAppTarget('ios')
    .getSourcesBuildPhase()
    .props.files.map(buildFile => path.relative('.', buildFile.props.fileRef.getRealPath()));
  return [
    ...iosPaths
      .filter(sourcePath => !compiledPaths.includes(sourcePath))
      .map(sourcePath => `${sourcePath}: not in the Xcode target's sources`),
    ...compiledPaths
      .filter(sourcePath => !existsSync(sourcePath))
      .map(sourcePath => `${sourcePath}: in the Xcode target's sources, but missing`),
  ];
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runNode(['node_modules/react-native/cli.js', 'config']));
  return Object.keys(packageJson.dependencies)
    .filter(name => existsSync(path.join('node_modules', name, 'android')))
    .flatMap(name =>
      ['ios', 'android']
        .filter(platform => !dependencies[name]?.platforms[platform])
        .map(platform => `${name}: not autolinked for ${platform}`),
    );
}

function findMissingDeclarations(declarations, implementationPaths, fileName) {
  const implementationPath = implementationPaths.find(name => path.basename(name) === fileName);
  if (!implementationPath) {
    return [`${fileName}: missing`];
  }
  return declarations
    .filter(declaration => !readText(implementationPath).includes(declaration))
    .map(declaration => `${implementationPath}: does not implement "${declaration}"`);
}

function checkModuleImplementations(outputDirectory, moduleName) {
  const { name: libraryName, ios } = packageJson.codegenConfig;
  const generatedNames = readdirSync(outputDirectory, { recursive: true });
  const readGenerated = suffix =>
    readText(
      path.join(
        outputDirectory,
        generatedNames.find(name => name.endsWith(suffix)),
      ),
    );

  const [protocol] = readGenerated(path.join(libraryName, `${libraryName}.h`)).match(
    new RegExp(`@protocol Native${moduleName}Spec[^@]*`),
  );
  const iosMethods = protocol.match(/- \(.*?(?=;)/gs).map(method => method.replace(/\s+/g, ' '));
  const androidMethods = [
    ...readGenerated(`Native${moduleName}Spec.java`).matchAll(/public abstract \w+ (\w+)\(/g),
  ].map(([, methodName]) => `override fun ${methodName}(`);

  return [
    ...findMissingDeclarations(iosMethods, iosPaths, `${ios.modulesProvider[moduleName]}.mm`),
    ...findMissingDeclarations(androidMethods, androidPaths, `${moduleName}Module.kt`),
  ];
}

function checkCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stillnote-codegen-'));
  try {
    runNode([
      'node_modules/react-native/cli.js',
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    return Object.keys(packageJson.codegenConfig.ios.modulesProvider).flatMap(moduleName =>
      checkModuleImplementations(outputDirectory, moduleName),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const CHECKS = {
  'Kotlin and Swift syntax': checkSyntax,
  'Forbidden APIs': checkForbiddenApis,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

for (const [title, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${title}: ${problems.length === 0 ? 'passed' : 'failed'}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
