CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"purged_version" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_record_count_limit" CHECK ("accounts"."record_count" <= 200000)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"revoked_at" timestamp with time zone,
	"stated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" timestamp with time zone,
	"document" text NOT NULL,
	CONSTRAINT "records_account_id_type_id_pk" PRIMARY KEY("account_id","type","id")
);
--> statement-breakpoint
CREATE INDEX "access_tokens_by_account" ON "access_tokens" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "purchases_by_account" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "records_by_version" ON "records" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "records_by_deletion" ON "records" USING btree ("account_id","deleted_at") WHERE "records"."deleted_at" is not null;