// Writes public/fonts. Each font is cut in two: what the app's own text needs, and the rest,
// which a browser fetches only when a page uses it. Run it again after adding icons.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);
const sources = join(import.meta.dirname, '../src');
const output = join(import.meta.dirname, '../public/fonts');
const icons = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Kerning, accents and tabular figures.
const FEATURES = ['kern', 'ccmp', 'mark', 'tnum'];

const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const range = (codes) => codes.map((code) => `U+${code.toString(16)}`).join(',');

async function iconsInUse() {
  const glyphs = JSON.parse(await readFile(resolve(`${icons}/glyphmaps/Ionicons.json`), 'utf8'));
  const files = (await readdir(sources, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const texts = await Promise.all(files.map((file) => readFile(join(sources, file), 'utf8')));
  const words = new Set(texts.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.keys(glyphs)
    .filter((name) => words.has(name))
    .map((name) => glyphs[name]);
}

async function cut({ file, family, source, common, rest, display }) {
  const font = await readFile(resolve(source));
  const face = async (name, codes, unicodeRange) => {
    await writeFile(
      join(output, `${name}.woff2`),
      await subsetFont(font, String.fromCodePoint(...codes), { targetFormat: 'woff2', keepFeatures: FEATURES }),
    );
    return `@font-face{font-family:${family};src:url(${name}.woff2);font-display:${display};unicode-range:${unicodeRange}}\n`;
  };
  // Where two faces cover a character, the later one wins.
  return (
    (await face(`${file}-more`, span(...rest), `U+${rest.map((code) => code.toString(16)).join('-')}`)) +
    (await face(file, common, range(common)))
  );
}

const latin = [...span(0x20, 0x7e), ...span(0xa0, 0xff), ...[...'\u2009\u202f–—‘’‚“”„•…€←→−'].map((letter) => letter.codePointAt(0))];
const text = (file, name, weight, family) => ({
  file,
  family,
  source: `@expo-google-fonts/${name}/${weight}/${family}.ttf`,
  common: latin,
  rest: [0x100, 0x24f],
  display: 'swap',
});

await mkdir(output, { recursive: true });
const fonts = [
  text('bricolage-700', 'bricolage-grotesque', '700Bold', 'BricolageGrotesque_700Bold'),
  text('bricolage-800', 'bricolage-grotesque', '800ExtraBold', 'BricolageGrotesque_800ExtraBold'),
  text('schibsted-400', 'schibsted-grotesk', '400Regular', 'SchibstedGrotesk_400Regular'),
  text('schibsted-600', 'schibsted-grotesk', '600SemiBold', 'SchibstedGrotesk_600SemiBold'),
  {
    file: 'ionicons',
    family: 'Ionicons',
    source: `${icons}/Fonts/Ionicons.ttf`,
    common: await iconsInUse(),
    rest: [0xe000, 0xf8ff],
    display: 'block',
  },
];
let css = '';
for (const font of fonts) css += await cut(font);
const sheet = join(output, 'fonts.css');
await writeFile(sheet, await format(css, { ...(await resolveConfig(sheet)), parser: 'css' }));
