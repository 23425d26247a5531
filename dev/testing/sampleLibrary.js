import path from 'node:path';

export const SAMPLE_PHOTOS_DIRECTORY = path.resolve(__dirname, '../sampleLibrary/Photos');
export const SAMPLE_BACKUP_DIRECTORY = path.resolve(__dirname, '../sampleLibrary/Backup');
export const SAMPLE_LAPTOP_DIRECTORY = path.resolve(__dirname, '../sampleLibrary/Laptop');
