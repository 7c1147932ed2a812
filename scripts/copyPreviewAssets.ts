import { cpSync } from 'node:fs';

/** Copies the WebAssembly files that the browser preview loads by URL into the directory that Metro serves. */
export function copyPreviewAssets(): void {
  cpSync('node_modules/@litertjs/core/wasm', 'dev/public/litert', {
    recursive: true,
    filter: (sourcePath) => !/_(jspi|threaded)_internal/.test(sourcePath),
  });
  cpSync(
    'node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
    'dev/public/dotlottie-player.wasm',
  );
}
