const buildWithinTest = (innerKey, outerKey) =>
  `substr(${innerKey} || '/', 1, length(${outerKey}) + 1) = ${outerKey} || '/'`;

const IS_RULE_IN_SOURCE = buildWithinTest('location_key', 'NEW.location_key');
const IS_SOURCE_IN_RULE = buildWithinTest('NEW.location_key', 'location_key');

export const updateDirectoryRules = [
  // sample_files identifies the directory in another source: [{ path, sizeBytes, mtime }], with
  // paths relative to the directory. The rule is not copied to ignored_source_ids.
  `ALTER TABLE user.directory_rules ADD COLUMN sample_files TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE user.directory_rules ADD COLUMN ignored_source_ids TEXT NOT NULL DEFAULT '[]'`,
  // The Move marked operations that an excluding rule exists for. NULL: no Undo removes the rule.
  'ALTER TABLE user.directory_rules ADD COLUMN operation_ids TEXT',

  // The rules of removed sources. location_key is that of the rule's directory.
  `CREATE TABLE user.retained_directory_rules (
    location_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    path TEXT NOT NULL,
    source_kind TEXT NOT NULL,
    sample_files TEXT NOT NULL,
    ignored_source_ids TEXT NOT NULL,
    PRIMARY KEY (location_key, kind)
  )`,
  // Only a share can be two sources at once. Other existing sources with the files are copies.
  `CREATE TRIGGER user.retain_directory_rules BEFORE DELETE ON sources BEGIN
    INSERT OR REPLACE INTO retained_directory_rules
    SELECT OLD.location_key || iif(path = '', '', '/' || path), kind, path, OLD.kind, sample_files,
      iif(OLD.kind = 'network', ignored_source_ids, (SELECT json_group_array(id) FROM sources))
    FROM directory_rules WHERE source_id = OLD.id;
  END`,
  // A source inside the rule's directory gets the rule for its root, and the rule stays retained.
  `CREATE TRIGGER user.restore_directory_rules AFTER INSERT ON sources BEGIN
    INSERT OR IGNORE INTO directory_rules (source_id, kind, path, sample_files)
    SELECT NEW.id, kind, substr(location_key, length(NEW.location_key) + 2),
      iif(${IS_RULE_IN_SOURCE}, sample_files, '[]')
    FROM retained_directory_rules WHERE ${IS_RULE_IN_SOURCE} OR ${IS_SOURCE_IN_RULE};
    DELETE FROM retained_directory_rules WHERE ${IS_RULE_IN_SOURCE};
    UPDATE retained_directory_rules
    SET ignored_source_ids = json_insert(ignored_source_ids, '$[#]', NEW.id)
    WHERE ${IS_SOURCE_IN_RULE};
  END`,

  // One row for each member of a duplicate group in which the user has chosen something.
  // keeper_choice is as in duplicate_groups, and is set in the row of the kept file only.
  `CREATE TABLE user.duplicate_choices (
    source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
    path TEXT NOT NULL,
    hash BLOB NOT NULL,
    is_skipped INTEGER NOT NULL,
    is_unmarked INTEGER NOT NULL,
    is_left_alone INTEGER NOT NULL DEFAULT 0,
    keeper_choice TEXT,
    PRIMARY KEY (source_id, path)
  ) WITHOUT ROWID`,
];
