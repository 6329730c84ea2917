// Writes the notices that the Licences page shows: every npm package in the
// release bundles, and the other works that ship with the app.
// Usage: npm run generate:licenses
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildReleaseBundle,
  findPackageDirectories,
  PLATFORMS,
} from './support/releaseBundle';

const OUTPUT_PATH = 'src/assets/licenses.generated.json';
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (\(c\)|©|\d).*$/gim;
const MIT_TITLE_PATTERN = /^[\s#(]*(The )?MIT Licen[sc]e.*$/im;

interface Notice {
  name: string;
  license: string;
  copyright: string;
  text: string;
}

const ASSET_NOTICES = [
  readNotice(
    'Pretendard',
    'OFL-1.1',
    'Copyright (c) 2021, Kil Hyung-jin',
    'src/assets/fonts/LICENSE.txt',
  ),
  readNotice(
    'WordNet 3.0',
    'WordNet 3.0 licence',
    'Copyright 2006 by Princeton University',
    'assets/licenses/wordnet.txt',
  ),
  readNotice(
    'SCOWL',
    'SCOWL licence',
    'Copyright 2000-2011 by Kevin Atkinson',
    'assets/licenses/scowl.txt',
  ),
];

// Gradle and CocoaPods fetch these, so node_modules has no licence file for them.
const NATIVE_NOTICES = [
  ...['AndroidX', 'Folly', 'Kotlin', 'OkHttp', 'PdfBox-Android'].map(name =>
    readNotice(name, 'Apache-2.0', ''),
  ),
  ...['Fresco', 'Hermes'].map(name =>
    readNotice(
      name,
      'MIT',
      'Copyright (c) Meta Platforms, Inc. and affiliates.',
    ),
  ),
];

/** Joins hard-wrapped lines, so that the text wraps to the phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

function readNotice(
  name: string,
  license: string,
  copyright: string,
  textPath = `assets/licenses/${license.toLowerCase()}.txt`,
): Notice {
  const text = unwrapParagraphs(readFileSync(textPath, 'utf8'));
  return { name, license, copyright, text };
}

function readPackageNotice(name: string, directory: string): Notice {
  const { license = 'See licence text' }: { license?: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(candidate =>
    /^licen[sc]e/i.test(candidate),
  );
  // Some packages publish no licence file, and only name the licence.
  if (fileName === undefined) {
    return readNotice(name, license, '');
  }
  const text = readFileSync(path.join(directory, fileName), 'utf8');
  return {
    name,
    license,
    copyright: (text.match(COPYRIGHT_LINE_PATTERN) ?? [])
      .map(line => line.trim())
      .join('\n'),
    // Without its title and copyright lines, most packages share one text.
    text: unwrapParagraphs(
      text.replace(COPYRIGHT_LINE_PATTERN, '').replace(MIT_TITLE_PATTERN, ''),
    ),
  };
}

function generateLicenses(): void {
  const sourcePaths = PLATFORMS.flatMap(
    platform => buildReleaseBundle(platform).sourcePaths,
  );
  const libraryNotices = [...findPackageDirectories(sourcePaths)]
    .map(([name, directory]) => readPackageNotice(name, directory))
    .concat(NATIVE_NOTICES)
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
  const allNotices = [...ASSET_NOTICES, ...libraryNotices];

  const texts = [...new Set(allNotices.map(notice => notice.text))];
  const notices = allNotices.map(({ text, ...notice }) => ({
    ...notice,
    textIndex: texts.indexOf(text),
  }));
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify({ notices, texts }, null, 2)}\n`,
  );
  console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
}

generateLicenses();
