// Relative to the repository root, which is the working directory of every npm script.
export const SOURCE_DIRECTORY = 'content';
export const DATABASE_PATH = 'assets/content/content.db';
export const MANIFEST_PATH = 'assets/content/manifest.json';
