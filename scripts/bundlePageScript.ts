import { build } from 'esbuild';
import path from 'node:path';

/** Returns src/injected as one script that declares the variable pageScript. */
export async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../src/injected/index.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'pageScript',
    target: 'es2020',
    write: false,
  });
  return outputFiles[0].text;
}
