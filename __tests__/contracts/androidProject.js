import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SOURCE_SETS_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'android/app/src',
);
export const KOTLIN_DIRECTORY = path.join(
  SOURCE_SETS_DIRECTORY,
  'main/java/com/ringfence',
);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, jsonPath, isLeaf, isAttribute) => !isAttribute,
});

export const readText = (...segments) =>
  fs.readFileSync(path.join(...segments), 'utf8');

/** Every element is an array; attributes lose their namespace prefix. Throws on malformed XML. */
export const readXml = (...segments) =>
  xmlParser.parse(readText(...segments), true);

/** Returns paths relative to `directory`. */
export const listFiles = (directory, extension) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter(filePath => filePath.endsWith(extension));

export const readKotlinFiles = () =>
  listFiles(KOTLIN_DIRECTORY, '.kt').map(filePath => ({
    filePath,
    source: readText(KOTLIN_DIRECTORY, filePath),
  }));

/** Returns the capture groups of each match. */
export const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match.slice(1));
