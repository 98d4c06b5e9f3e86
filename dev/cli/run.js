// Runs "node dev/cli/run.js <command> [arguments]" from a cached esbuild bundle.
// Loading the app's several hundred modules through tsx takes over a second.
const fs = require('node:fs');
const path = require('node:path');
const vm = require('node:vm');

const [command] = process.argv.splice(2, 1);
const cacheDirectory = path.join(module.path, 'dist');
const bundlePath = path.join(cacheDirectory, `${command}.js`);
const codeCachePath = path.join(cacheDirectory, `${command}.v8`);
const inputsPath = path.join(cacheDirectory, `${command}.inputs.json`);

const getModifiedMs = filePath =>
  fs.statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;

function isBundleCurrent() {
  return (
    fs.existsSync(inputsPath) &&
    JSON.parse(fs.readFileSync(inputsPath, 'utf8')).every(
      ([inputPath, modifiedMs]) => getModifiedMs(inputPath) === modifiedMs,
    )
  );
}

/** A killed or concurrent run must never see half a file. */
function writeAtomically(filePath, content) {
  const tempPath = `${filePath}.${process.pid}`;
  fs.writeFileSync(tempPath, content);
  fs.renameSync(tempPath, filePath);
}

function buildBundle() {
  const { metafile, outputFiles } = require('esbuild').buildSync({
    entryPoints: [path.join(module.path, `${command}.ts`)],
    bundle: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    define: { 'process.env.NODE_ENV': '"production"' },
    banner: { js: '(require => {' },
    footer: { js: '})' },
    minifyWhitespace: true,
    metafile: true,
    write: false,
  });
  const inputs = Object.keys(metafile.inputs)
    .map(inputPath => path.resolve(inputPath))
    .filter(fs.existsSync)
    .map(inputPath => [inputPath, getModifiedMs(inputPath)]);
  fs.mkdirSync(cacheDirectory, { recursive: true });
  fs.rmSync(codeCachePath, { force: true });
  writeAtomically(bundlePath, outputFiles[0].contents);
  writeAtomically(inputsPath, JSON.stringify(inputs));
}

function runBundle() {
  const cachedData = fs.existsSync(codeCachePath)
    ? fs.readFileSync(codeCachePath)
    : undefined;
  const script = new vm.Script(fs.readFileSync(bundlePath, 'utf8'), {
    filename: bundlePath,
    cachedData,
  });
  if (!cachedData || script.cachedDataRejected) {
    // At exit, V8's code cache also holds the functions that were compiled lazily.
    process.on('exit', () =>
      writeAtomically(codeCachePath, script.createCachedData()),
    );
  }
  script.runInThisContext()(require);
}

if (!isBundleCurrent()) {
  buildBundle();
}
runBundle();
