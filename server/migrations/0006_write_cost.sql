-- A payment adds rows to these tables, and a foreign key costs a query per row. Their writers hold
-- the lock of the shop's row, so it exists; the trigger replaces the keys' ON DELETE CASCADE.
ALTER TABLE document_numbers DROP CONSTRAINT document_numbers_shop_id_fkey;
ALTER TABLE mutation_results DROP CONSTRAINT mutation_results_shop_id_fkey;
ALTER TABLE notifications DROP CONSTRAINT notifications_shop_id_fkey;
ALTER TABLE receipts DROP CONSTRAINT receipts_shop_id_fkey;
ALTER TABLE record_versions DROP CONSTRAINT record_versions_shop_id_fkey;

CREATE FUNCTION delete_shop_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM document_numbers WHERE shop_id = OLD.id;
    DELETE FROM mutation_results WHERE shop_id = OLD.id;
    DELETE FROM notifications WHERE shop_id = OLD.id;
    DELETE FROM receipts WHERE shop_id = OLD.id;
    DELETE FROM record_versions WHERE shop_id = OLD.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER delete_shop_rows AFTER DELETE ON shops FOR EACH ROW EXECUTE FUNCTION delete_shop_rows();

DROP INDEX sessions_with_push_token;
