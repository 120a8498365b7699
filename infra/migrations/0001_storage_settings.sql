-- Ciphertext does not compress, so PostgreSQL need not try.
ALTER TABLE "ciphertexts" ALTER COLUMN "body" SET STORAGE EXTERNAL;--> statement-breakpoint
ALTER TABLE "file_chunks" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;--> statement-breakpoint

-- A deleted row stays in its table until it is vacuumed. By default that waits until a fifth of
-- the table is dead; with these settings one dead row is enough. TOAST tables inherit them.
ALTER TABLE "ciphertexts" SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 0);--> statement-breakpoint
ALTER TABLE "file_chunks" SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 0);
