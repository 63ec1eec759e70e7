-- When the operator last marked the database as restored from a backup.
ALTER TABLE shops ADD COLUMN restored_at timestamptz;
