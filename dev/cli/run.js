// Usage: node dev/cli/run.js <command> [arguments]
//
// Runs dev/cli/<command>.ts from a cached esbuild bundle, with V8's code cache. Start-up counts
// in the download benchmarks: the bundle saves 75% of tsx's time, and the code cache 40% of the rest.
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

/** Renames a temporary file, so that a killed or concurrent run never reads a partial one. */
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
    external: ['@playwright/test'],
    // ES modules let esbuild remove unused exports.
    mainFields: ['module', 'main'],
    define: { 'process.env.NODE_ENV': '"production"' },
    // The bundle is a function expression, which runBundle calls.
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

/** Waits for the exit, because V8 compiles most functions only at their first call. */
function saveCodeCacheAtExit(script) {
  const bundleModifiedMs = getModifiedMs(bundlePath);
  process.on('exit', () => {
    // V8 would accept this cache for a rebuilt bundle of the same length.
    if (getModifiedMs(bundlePath) === bundleModifiedMs) {
      writeAtomically(codeCachePath, script.createCachedData());
    }
  });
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
    saveCodeCacheAtExit(script);
  }
  script.runInThisContext()(require);
}

if (!isBundleCurrent()) {
  buildBundle();
}
runBundle();
