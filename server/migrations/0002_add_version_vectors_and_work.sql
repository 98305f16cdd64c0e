CREATE TABLE "work" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"value" jsonb,
	"version_vector" jsonb,
	"extra_fields" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "work_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "circuits" ADD COLUMN "version_vector" jsonb;--> statement-breakpoint
ALTER TABLE "circuits" ADD COLUMN "extra_fields" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "layouts" ADD COLUMN "version_vector" jsonb;--> statement-breakpoint
ALTER TABLE "layouts" ADD COLUMN "extra_fields" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tombstones" ADD COLUMN "version_vector" jsonb;--> statement-breakpoint
ALTER TABLE "work" ADD CONSTRAINT "work_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_pull_index" ON "work" USING btree ("user_id","change_sequence");