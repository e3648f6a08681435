CREATE TABLE `edge_band_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`thickness_mm` real NOT NULL,
	`width_mm` real NOT NULL,
	`roll_length_m` real NOT NULL,
	`price_per_m` real,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `layout_options` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`index` integer NOT NULL,
	`kerf_mm` real NOT NULL,
	`min_remnant_mm` real NOT NULL,
	`efficiency_pct` real NOT NULL,
	`net_efficiency_pct` real NOT NULL,
	`stock_area_m_2` real NOT NULL,
	`new_sheet_area_m_2` real NOT NULL,
	`parts_area_m_2` real NOT NULL,
	`remnant_area_m_2` real NOT NULL,
	`waste_area_m_2` real NOT NULL,
	`largest_remnant_area_m_2` real NOT NULL,
	`new_sheet_count` integer NOT NULL,
	`used_remnant_count` integer NOT NULL,
	`remnant_count` integer NOT NULL,
	`piece_count` integer NOT NULL,
	`cut_count` integer NOT NULL,
	`cut_length_m` real NOT NULL,
	`guide_progress` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `layout_options_project` ON `layout_options` (`project_id`);--> statement-breakpoint
CREATE TABLE `layout_sheets` (
	`option_id` text NOT NULL,
	`sheet_index` integer NOT NULL,
	`material_id` text NOT NULL,
	`kind` text NOT NULL,
	`stock_item_id` text,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`trim_mm` real NOT NULL,
	`cut_tree` text NOT NULL,
	PRIMARY KEY(`option_id`, `sheet_index`),
	FOREIGN KEY (`option_id`) REFERENCES `layout_options`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`zone` text NOT NULL,
	`rack` text NOT NULL,
	`shelf` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`thickness_mm` real NOT NULL,
	`has_grain` integer NOT NULL,
	`color` text NOT NULL,
	`sheet_width_mm` real NOT NULL,
	`sheet_height_mm` real NOT NULL,
	`price` real,
	`price_unit` text NOT NULL,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offcuts` (
	`id` integer PRIMARY KEY NOT NULL,
	`option_id` text NOT NULL,
	`sheet_index` integer NOT NULL,
	`x_mm` real NOT NULL,
	`y_mm` real NOT NULL,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`reusable` integer NOT NULL,
	FOREIGN KEY (`option_id`) REFERENCES `layout_options`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `offcuts_sheet` ON `offcuts` (`option_id`,`sheet_index`);--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`shape` text NOT NULL,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`diameter_mm` real,
	`quantity` integer NOT NULL,
	`material_id` text NOT NULL,
	`grain_locked` integer NOT NULL,
	`edge_top` text,
	`edge_right` text,
	`edge_bottom` text,
	`edge_left` text,
	`edge_perimeter` text,
	`grooves` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`edge_top`) REFERENCES `edge_band_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`edge_right`) REFERENCES `edge_band_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`edge_bottom`) REFERENCES `edge_band_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`edge_left`) REFERENCES `edge_band_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`edge_perimeter`) REFERENCES `edge_band_types`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `parts_project` ON `parts` (`project_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `placements` (
	`id` integer PRIMARY KEY NOT NULL,
	`option_id` text NOT NULL,
	`sheet_index` integer NOT NULL,
	`part_id` text NOT NULL,
	`instance` integer NOT NULL,
	`x_mm` real NOT NULL,
	`y_mm` real NOT NULL,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`rotated` integer NOT NULL,
	`scale` real NOT NULL,
	FOREIGN KEY (`option_id`) REFERENCES `layout_options`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `placements_sheet` ON `placements` (`option_id`,`sheet_index`);--> statement-breakpoint
CREATE TABLE `project_sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`stock_item_id` text,
	`material_id` text NOT NULL,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`grain_along_width` integer NOT NULL,
	`count` integer,
	`is_automatic` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `project_sheets_project` ON `project_sheets` (`project_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`cut_mode` text NOT NULL,
	`kerf_mm` real NOT NULL,
	`trim_mm` real NOT NULL,
	`trim_remnants` integer NOT NULL,
	`deduct_band_thickness` integer NOT NULL,
	`use_remnants_first` integer NOT NULL,
	`cut_cost_per_m` real NOT NULL,
	`status` text NOT NULL,
	`selected_option_index` integer,
	`updated_at` integer NOT NULL,
	`cut_at` integer,
	`catalog_snapshot` text
);
--> statement-breakpoint
CREATE TABLE `reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_item_id` text NOT NULL,
	`project_id` text,
	`quantity` integer NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`stock_item_id`) REFERENCES `stock_items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reservations_stock_item` ON `reservations` (`stock_item_id`);--> statement-breakpoint
CREATE INDEX `reservations_project` ON `reservations` (`project_id`);--> statement-breakpoint
CREATE TABLE `stock_items` (
	`id` text PRIMARY KEY NOT NULL,
	`material_id` text NOT NULL,
	`kind` text NOT NULL,
	`width_mm` real NOT NULL,
	`height_mm` real NOT NULL,
	`count` integer NOT NULL,
	`grain_along_width` integer NOT NULL,
	`location_id` text,
	`created_at` integer NOT NULL,
	`code` text,
	`source_project_id` text,
	`source_remnant_number` integer,
	`is_pending_cut` integer NOT NULL,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`location_id`) REFERENCES `locations`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`source_project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stock_items_code_unique` ON `stock_items` (`code`);--> statement-breakpoint
CREATE INDEX `stock_items_source_project` ON `stock_items` (`source_project_id`);--> statement-breakpoint
CREATE TABLE `unplaced_parts` (
	`id` integer PRIMARY KEY NOT NULL,
	`option_id` text NOT NULL,
	`part_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`reason` text NOT NULL,
	FOREIGN KEY (`option_id`) REFERENCES `layout_options`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unplaced_parts_option` ON `unplaced_parts` (`option_id`);