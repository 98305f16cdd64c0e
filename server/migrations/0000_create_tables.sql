CREATE TABLE "challenges" (
	"locale" text NOT NULL,
	"id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"document" jsonb NOT NULL,
	CONSTRAINT "challenges_locale_id_pk" PRIMARY KEY("locale","id")
);
--> statement-breakpoint
CREATE TABLE "circuits" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"components" jsonb NOT NULL,
	"wires" jsonb NOT NULL,
	"program" jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "circuits_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"locale" text NOT NULL,
	"id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"published" boolean NOT NULL,
	"document" jsonb NOT NULL,
	CONSTRAINT "courses_locale_id_pk" PRIMARY KEY("locale","id")
);
--> statement-breakpoint
CREATE TABLE "layouts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"bindings" jsonb NOT NULL,
	"release_bindings" jsonb NOT NULL,
	"device_name" text,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "layouts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"locale" text NOT NULL,
	"id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"document" jsonb NOT NULL,
	CONSTRAINT "lessons_locale_id_pk" PRIMARY KEY("locale","id")
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"user_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"step_index" integer NOT NULL,
	"status" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"challenge_id" uuid NOT NULL,
	"circuit_id" uuid,
	"passed" boolean NOT NULL,
	"score" smallint NOT NULL,
	"star_count" smallint,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "submissions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_kind_id_pk" PRIMARY KEY("owner_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"change_sequence" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "circuits" ADD CONSTRAINT "circuits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "layouts" ADD CONSTRAINT "layouts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "circuits_pull_index" ON "circuits" USING btree ("owner_id","change_sequence");--> statement-breakpoint
CREATE INDEX "layouts_pull_index" ON "layouts" USING btree ("owner_id","change_sequence");--> statement-breakpoint
CREATE INDEX "progress_pull_index" ON "progress" USING btree ("user_id","change_sequence");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "submissions_pull_index" ON "submissions" USING btree ("user_id","change_sequence");--> statement-breakpoint
CREATE INDEX "tombstones_pull_index" ON "tombstones" USING btree ("owner_id","kind","change_sequence");