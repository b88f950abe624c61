import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {VitePWA} from 'vite-plugin-pwa';

const {displayName} = JSON.parse(
  readFileSync(new URL('../app.json', import.meta.url)),
);

function withHash(entry) {
  const file = readFileSync(new URL(`../dist/${entry.url}`, import.meta.url));
  return {...entry, integrity: `sha256-${hash('sha256', file, 'base64')}`};
}

/** A Vite plugin that lets the browser build open with no network, and install to a home screen. */
export default () =>
  VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    // device/appUpdate.web.js registers it.
    injectRegister: false,
    manifest: {
      name: displayName,
      short_name: displayName,
      description:
        'Plans, adherence and follow-up for rehabilitation therapists',
      theme_color: '#0077C8',
      background_color: '#0077C8',
      icons: [
        {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: 'icon-square.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    // Only the build's own files are kept. No answer of the server's ever is.
    injectManifest: {
      globPatterns: ['index.html', 'assets/*.{js,css,ttf,svg,png}'],
      // The page uses the cut-down font.
      globIgnores: ['assets/MaterialDesignIcons-*'],
      maximumFileSizeToCacheInBytes: 10_000_000,
      manifestTransforms: [(entries) => ({manifest: entries.map(withHash)})],
      rollupFormat: 'iife',
    },
  });
