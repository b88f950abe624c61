// A backup is a folder: backup.json, tables/<name>.jsonl.gz and files/.
import {join} from 'node:path';
import {folderStorage} from '../../base/storage/folder-storage.js';

export const FORMAT_VERSION = 1;

export const manifestPath = (folder) => join(folder, 'backup.json');

export const tablePath = (folder, table) =>
  join(folder, 'tables', `${table}.jsonl.gz`);

export const filesOf = (folder) => folderStorage(join(folder, 'files'));
