CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`plus` integer NOT NULL,
	`product_id` text,
	`kind` text,
	`expires_at` text,
	`last_checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `nights` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`bedtime` text,
	`wake_time` text,
	`quality` integer,
	`awakenings` integer,
	`note` text,
	`time_zone` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`time_zone` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`current_wake` text NOT NULL,
	`target_wake` text NOT NULL,
	`step_min` integer NOT NULL,
	`days_per_step` integer NOT NULL,
	`start_date` text NOT NULL,
	`state` text NOT NULL,
	`restarts` integer NOT NULL,
	`paused_date` text,
	`baseline_duration_min` real
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`event_key` text PRIMARY KEY NOT NULL,
	`lead_days` integer NOT NULL,
	`notification_id` text,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`selected_place_id` text,
	`theme` text NOT NULL,
	`reduced_motion` integer NOT NULL,
	`hour24` integer NOT NULL,
	`season_mode` text NOT NULL,
	`card_order` text NOT NULL,
	`hidden_cards` text NOT NULL,
	`wake_times` text NOT NULL,
	`drift_hint_shown_date` text,
	`is_drift_hint_dismissed` integer NOT NULL,
	`daily_reminders` text NOT NULL
);
