CREATE TABLE "access_events" (
	"owner_id" text NOT NULL,
	"secret_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"secret_version" integer NOT NULL,
	"ip" text NOT NULL,
	"network" text NOT NULL,
	"result" text NOT NULL,
	CONSTRAINT "access_events_pkey" PRIMARY KEY("owner_id","secret_id","at","secret_version")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"ciphertext_id" text NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"failed_try_count" integer NOT NULL,
	"is_consumed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recipient_tokens" (
	"ciphertext_id" text NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recipient_tokens_ciphertext_id_token_hash_pk" PRIMARY KEY("ciphertext_id","token_hash")
);
--> statement-breakpoint
CREATE TABLE "ciphertexts" (
	"id" text PRIMARY KEY NOT NULL,
	"secret_id" text,
	"envelope_id" text,
	"header" text NOT NULL,
	"body" "bytea",
	"size_bytes" integer NOT NULL,
	"pin_salt" "bytea",
	"pin_hash" "bytea",
	"sealed_link_key" text,
	"submitter_ip" text,
	CONSTRAINT "ciphertexts_parent_check" CHECK (num_nonnulls("ciphertexts"."secret_id", "ciphertexts"."envelope_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "envelopes" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"request_kind" text NOT NULL,
	"note" text NOT NULL,
	"device_name" text NOT NULL,
	"access_token_hash" "bytea" NOT NULL,
	"result_expiry_hours" integer NOT NULL,
	"result_max_opens" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"secret_access_token_hash" "bytea"
);
--> statement-breakpoint
CREATE TABLE "file_chunks" (
	"file_id" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "file_chunks_file_id_chunk_index_pk" PRIMARY KEY("file_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"ciphertext_id" text,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" text PRIMARY KEY NOT NULL,
	"org_id" text NOT NULL,
	"inviter_id" text NOT NULL,
	"email" text NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_orgId_email_unique" UNIQUE("org_id","email")
);
--> statement-breakpoint
CREATE TABLE "labels" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text,
	"org_id" text,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"color" text NOT NULL,
	CONSTRAINT "exactly_one_owner" CHECK (num_nonnulls("labels"."owner_id", "labels"."org_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"policy" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_secrets" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"org_id" text,
	"envelope_id" text,
	"type" text NOT NULL,
	"title" text,
	"size_bytes" integer NOT NULL,
	"access_token_hash" "bytea" NOT NULL,
	"has_pin" boolean DEFAULT false NOT NULL,
	"email_check" text,
	"require_key_ids" text[] DEFAULT '{}' NOT NULL,
	"ip_allow" text[] DEFAULT '{}' NOT NULL,
	"label_ids" text[] DEFAULT '{}' NOT NULL,
	"max_opens" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'active' NOT NULL,
	"lock_reason" text,
	"open_count" integer DEFAULT 0 NOT NULL,
	"last_opened_at" timestamp (3) with time zone,
	"failed_pin_count" integer DEFAULT 0 NOT NULL,
	"failed_email_code_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "secrets_open_count_check" CHECK ("secrets"."open_count" <= "secrets"."max_opens")
);
--> statement-breakpoint
CREATE TABLE "key_registrations" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"session_id" text NOT NULL,
	"name" text NOT NULL,
	"is_shared" boolean NOT NULL,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "security_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text,
	"org_id" text,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"signature_count" bigint NOT NULL,
	"transports" text[] NOT NULL,
	CONSTRAINT "exactly_one_owner" CHECK (num_nonnulls("security_keys"."owner_id", "security_keys"."org_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_requests" (
	"state_hash" "bytea" PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"client_redirect_uri" text NOT NULL,
	"client_state" text NOT NULL,
	"client_code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"user_id" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce_hash" "bytea" PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text,
	"org_id" text,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expiry_hours" integer NOT NULL,
	"max_opens" integer NOT NULL,
	"protections" jsonb NOT NULL,
	"ip_allow" text[] NOT NULL,
	"label_ids" text[] NOT NULL,
	CONSTRAINT "exactly_one_owner" CHECK (num_nonnulls("templates"."owner_id", "templates"."org_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"org_id" text,
	"role" text DEFAULT 'member' NOT NULL,
	"apple_grant" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_ciphertext_id_ciphertexts_id_fk" FOREIGN KEY ("ciphertext_id") REFERENCES "public"."ciphertexts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipient_tokens" ADD CONSTRAINT "recipient_tokens_ciphertext_id_ciphertexts_id_fk" FOREIGN KEY ("ciphertext_id") REFERENCES "public"."ciphertexts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ciphertexts" ADD CONSTRAINT "ciphertexts_secret_id_secrets_id_fk" FOREIGN KEY ("secret_id") REFERENCES "public"."secrets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ciphertexts" ADD CONSTRAINT "ciphertexts_envelope_id_envelopes_id_fk" FOREIGN KEY ("envelope_id") REFERENCES "public"."envelopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "envelopes" ADD CONSTRAINT "envelopes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_chunks" ADD CONSTRAINT "file_chunks_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_ciphertext_id_ciphertexts_id_fk" FOREIGN KEY ("ciphertext_id") REFERENCES "public"."ciphertexts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labels" ADD CONSTRAINT "labels_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labels" ADD CONSTRAINT "labels_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_secrets" ADD CONSTRAINT "deleted_secrets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secrets" ADD CONSTRAINT "secrets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secrets" ADD CONSTRAINT "secrets_envelope_id_envelopes_id_fk" FOREIGN KEY ("envelope_id") REFERENCES "public"."envelopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_registrations" ADD CONSTRAINT "key_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "security_keys" ADD CONSTRAINT "security_keys_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "security_keys" ADD CONSTRAINT "security_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_rate_index" ON "access_events" USING btree ("secret_id","network","at");--> statement-breakpoint
CREATE INDEX "email_codes_ciphertext_index" ON "email_codes" USING btree ("ciphertext_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ciphertexts_secret_index" ON "ciphertexts" USING btree ("secret_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ciphertexts_envelope_index" ON "ciphertexts" USING btree ("envelope_id") WHERE "ciphertexts"."envelope_id" is not null;--> statement-breakpoint
CREATE INDEX "envelopes_list_index" ON "envelopes" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "envelopes_expiry_index" ON "envelopes" USING btree ("expires_at") WHERE "envelopes"."state" in ('open', 'submitted');--> statement-breakpoint
CREATE UNIQUE INDEX "envelopes_idempotency_index" ON "envelopes" USING btree ("access_token_hash","owner_id");--> statement-breakpoint
CREATE INDEX "files_owner_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "files_ciphertext_index" ON "files" USING btree ("ciphertext_id");--> statement-breakpoint
CREATE INDEX "invitations_inviter_id_index" ON "invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "labels_owner_id_index" ON "labels" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "labels_org_id_index" ON "labels" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "deleted_secrets_list_index" ON "deleted_secrets" USING btree ("owner_id","deleted_at","id");--> statement-breakpoint
CREATE INDEX "deleted_secrets_purge_index" ON "deleted_secrets" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "secrets_list_index" ON "secrets" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "secrets_live_list_index" ON "secrets" USING btree ("owner_id","state","created_at","id") WHERE "secrets"."state" in ('active', 'locked');--> statement-breakpoint
CREATE INDEX "secrets_expiry_index" ON "secrets" USING btree ("expires_at") WHERE "secrets"."state" in ('active', 'locked');--> statement-breakpoint
CREATE INDEX "secrets_label_index" ON "secrets" USING gin ("label_ids") WHERE cardinality("secrets"."label_ids") > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "secrets_idempotency_index" ON "secrets" USING btree ("access_token_hash","owner_id") WHERE "secrets"."envelope_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "secrets_envelope_index" ON "secrets" USING btree ("envelope_id") WHERE "secrets"."envelope_id" is not null;--> statement-breakpoint
CREATE INDEX "security_keys_owner_id_index" ON "security_keys" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "security_keys_org_id_index" ON "security_keys" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "templates_owner_id_index" ON "templates" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "templates_org_id_index" ON "templates" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "users_org_id_index" ON "users" USING btree ("org_id");