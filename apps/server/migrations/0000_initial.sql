CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"sign_in" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"password_reset_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_proved" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text,
	"language" text DEFAULT 'en' NOT NULL,
	"favourite_location_id" uuid,
	"notifications" jsonb DEFAULT '{"failed":true,"readyBy":true,"offline":true}'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"occasion" text NOT NULL,
	"details" jsonb NOT NULL,
	"read" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_alert_an_occasion" UNIQUE("location_id","user_id","cause","occasion")
);
--> statement-breakpoint
CREATE TABLE "chargers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"name" text NOT NULL,
	"max_kw" double precision NOT NULL,
	"ocpp_id" text NOT NULL,
	"password" text NOT NULL,
	"password_required" boolean DEFAULT false NOT NULL,
	"vendor" text,
	"model" text,
	"firmware" text,
	"created_at" timestamp with time zone NOT NULL,
	"link_id" uuid,
	"online" boolean DEFAULT false NOT NULL,
	"last_seen_at" timestamp with time zone,
	"station_faulted" boolean DEFAULT false NOT NULL,
	"fault_since" timestamp with time zone,
	"configured" boolean DEFAULT false NOT NULL,
	"skipped_steps" text[] DEFAULT '{}' NOT NULL,
	"stray_profiles" text DEFAULT 'clearNow',
	"profile_form" text DEFAULT 'absolute' NOT NULL,
	"form_accepted_at" timestamp with time zone,
	"watts_only" boolean DEFAULT false NOT NULL,
	"max_periods" integer,
	"switches_phases" boolean,
	"zero_ends_transaction" boolean DEFAULT false NOT NULL,
	CONSTRAINT "one_charger_an_ocpp_id" UNIQUE("ocpp_id")
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"connector_id" uuid NOT NULL,
	"charger_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"schedule" jsonb,
	"requested_by" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"released" boolean NOT NULL,
	"blocks_driver" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "connectors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"charger_id" uuid NOT NULL,
	"connector_no" integer NOT NULL,
	"status" text DEFAULT 'available' NOT NULL,
	"status_at" timestamp with time zone NOT NULL,
	"error_code" text,
	"car_id" uuid,
	"plugged_in_at" timestamp with time zone,
	"had_session" boolean DEFAULT false NOT NULL,
	"override" text,
	"fullness" text,
	"nudged_at" timestamp with time zone,
	"held" jsonb,
	"held_at" timestamp with time zone,
	"unanswered" jsonb,
	"limit_setback" jsonb,
	"start_setback" jsonb,
	"stop_setback" jsonb,
	"plan" jsonb DEFAULT '{"outlook":"unplugged","slots":[],"target":null}'::jsonb NOT NULL,
	"planned_from_kwh" double precision DEFAULT 0 NOT NULL,
	"allocated_kw" double precision DEFAULT 0 NOT NULL,
	"allocated_amps" double precision DEFAULT 0 NOT NULL,
	CONSTRAINT "one_connector_a_number" UNIQUE("charger_id","connector_no")
);
--> statement-breakpoint
CREATE TABLE "meters" (
	"connector_id" uuid PRIMARY KEY NOT NULL,
	"state" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"vin" text,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"battery_kwh" double precision NOT NULL,
	"max_charge_kw" double precision NOT NULL,
	"phases" integer DEFAULT 3 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"price_area" text NOT NULL,
	"time_zone" text NOT NULL,
	"grid_fee_per_kwh" numeric DEFAULT 0 NOT NULL,
	"currency" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"main_fuse_amps" integer DEFAULT 16 NOT NULL,
	"phases" integer DEFAULT 3 NOT NULL,
	"voltage" integer DEFAULT 230 NOT NULL,
	"strategy" jsonb,
	"wake_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"invited_email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_membership_an_address" UNIQUE("location_id","invited_email")
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"per_euro" numeric NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_polls" (
	"subject" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"misses" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"area" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"euro_per_mwh" numeric NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "price_points_area_starts_at_pk" PRIMARY KEY("area","starts_at")
);
--> statement-breakpoint
CREATE TABLE "meter_samples" (
	"transaction_id" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"register_wh" double precision,
	"power_kw" double precision
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid,
	"connector_id" uuid,
	"status" text DEFAULT 'active' NOT NULL,
	"stop_reason" text,
	"month" text NOT NULL,
	"time_zone" text NOT NULL,
	"plugged_in_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"unplugged_at" timestamp with time zone,
	"anonymised_at" timestamp with time zone,
	"ocpp_transaction_id" integer DEFAULT 0 NOT NULL,
	"meter_start_wh" double precision NOT NULL,
	"meter_stop_wh" double precision,
	"car_id" uuid,
	"car_name" text,
	"charger_name" text NOT NULL,
	"connector_no" integer NOT NULL,
	"price_area" text NOT NULL,
	"currency" text NOT NULL,
	"grid_fee_per_kwh" numeric NOT NULL,
	"full_power_kw" double precision NOT NULL,
	"impossible_kw" double precision NOT NULL,
	"prices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"energy_kwh" numeric DEFAULT 0 NOT NULL,
	"cost" numeric DEFAULT 0 NOT NULL,
	"baseline_cost" numeric DEFAULT 0 NOT NULL,
	"savings" numeric DEFAULT 0 NOT NULL,
	"prices_missing" boolean DEFAULT false NOT NULL,
	"readings_missing" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "transactions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"session_id" uuid NOT NULL,
	"connector_id" uuid,
	"fingerprint" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"meter_start_wh" double precision NOT NULL,
	"in_doubt" boolean DEFAULT false NOT NULL,
	"closed_at" timestamp with time zone,
	"stopped_at" timestamp with time zone,
	"meter_stop_wh" double precision
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_sign_in_tokens_hash_fk" FOREIGN KEY ("sign_in") REFERENCES "public"."tokens"("hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chargers" ADD CONSTRAINT "chargers_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_connector_id_connectors_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."connectors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connectors" ADD CONSTRAINT "connectors_charger_id_chargers_id_fk" FOREIGN KEY ("charger_id") REFERENCES "public"."chargers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connectors" ADD CONSTRAINT "connectors_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_connector_id_connectors_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."connectors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_samples" ADD CONSTRAINT "meter_samples_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_connector_id_connectors_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."connectors"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_connector_id_connectors_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."connectors"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_index" ON "alerts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "chargers_location_id_index" ON "chargers" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "commands_connector_id_index" ON "commands" USING btree ("connector_id");--> statement-breakpoint
CREATE INDEX "pending_commands" ON "commands" USING btree ("charger_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "connectors_car_id_index" ON "connectors" USING btree ("car_id");--> statement-breakpoint
CREATE INDEX "cars_owner_id_index" ON "cars" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "locations_owner_id_index" ON "locations" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "locations_price_area_index" ON "locations" USING btree ("price_area");--> statement-breakpoint
CREATE INDEX "locations_wake_at_index" ON "locations" USING btree ("wake_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_invited_email_index" ON "memberships" USING btree ("invited_email");--> statement-breakpoint
CREATE INDEX "meter_samples_transaction_id_index" ON "meter_samples" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "sessions_location_id_started_at_id_index" ON "sessions" USING btree ("location_id","started_at","id");--> statement-breakpoint
CREATE INDEX "month_totals" ON "sessions" USING btree ("location_id","month","currency","car_id","status","energy_kwh","cost","baseline_cost","savings","prices_missing","readings_missing");--> statement-breakpoint
CREATE INDEX "sessions_connector_id_started_at_index" ON "sessions" USING btree ("connector_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_car_id_started_at_index" ON "sessions" USING btree ("car_id","started_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_session" ON "sessions" USING btree ("connector_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "unpriced_sessions" ON "sessions" USING btree ("price_area") WHERE prices_missing;--> statement-breakpoint
CREATE INDEX "anonymised_sessions" ON "sessions" USING btree ("anonymised_at") WHERE anonymised_at is not null;--> statement-breakpoint
CREATE INDEX "transactions_session_id_index" ON "transactions" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "transactions_connector_id_started_at_index" ON "transactions" USING btree ("connector_id","started_at");--> statement-breakpoint
CREATE INDEX "transactions_fingerprint_index" ON "transactions" USING btree ("fingerprint");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_transaction" ON "transactions" USING btree ("connector_id") WHERE closed_at is null;