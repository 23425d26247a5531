import { APP_STORAGE_CASES } from './appStorage';
import { DATABASE_CASES } from './database';
import { FILE_SYSTEM_CASES } from './fileSystem';
import { IMAGE_PROCESSOR_CASES } from './imageProcessor';
import { SYSTEM_CASES } from './system';
import { WORKFLOW_CASES } from './workflow';

const CASES_BY_GROUP = {
  'File system': FILE_SYSTEM_CASES,
  'App storage': APP_STORAGE_CASES,
  'Image processor': IMAGE_PROCESSOR_CASES,
  Database: DATABASE_CASES,
  System: SYSTEM_CASES,
  Workflow: WORKFLOW_CASES,
};

/**
 * The contract of the ports, which Jest and the device check both run. `run` takes the result of
 * createCaseContext, throws when the case fails, and can resolve with a text for the report.
 */
export const CASES = Object.entries(CASES_BY_GROUP).flatMap(([group, cases]) =>
  Object.entries(cases).map(([name, run]) => ({ group, name, run })),
);
