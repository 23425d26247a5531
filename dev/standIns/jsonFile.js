import fs from 'node:fs';

/** A string-keyed record that is written to `filePath` on every change. */
export function createJsonFile(filePath) {
  const values = fs.existsSync(filePath) ? JSON.parse(fs.readFileSync(filePath, 'utf8')) : {};

  function set(key, value) {
    values[key] = value;
    fs.writeFileSync(filePath, JSON.stringify(values));
  }

  return {
    getKeys: () => Object.keys(values),
    get: (key) => values[key],
    set,
    remove: (key) => set(key, undefined),
  };
}
