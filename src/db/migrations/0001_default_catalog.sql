INSERT INTO `materials`
  (`id`, `name`, `thickness_mm`, `has_grain`, `color`, `sheet_width_mm`, `sheet_height_mm`, `price_unit`, `is_archived`)
VALUES
  ('white-chipboard', 'White laminated chipboard', 18, 0, '#F4F1EA', 2800, 2070, 'sheet', 0),
  ('oak-chipboard', 'Oak laminated chipboard', 18, 1, '#DDB47C', 2800, 2070, 'sheet', 0),
  ('chipboard', 'Chipboard', 16, 0, '#D8C39A', 2800, 2070, 'sheet', 0),
  ('mdf', 'MDF', 16, 0, '#BF9F78', 2800, 2070, 'sheet', 0),
  ('plywood', 'Plywood', 18, 1, '#EDDCB0', 2440, 1220, 'sheet', 0),
  ('glass', 'Glass', 4, 0, '#CDEBE6', 3210, 2250, 'm2', 0),
  ('mirror', 'Mirror', 4, 0, '#CBD6E2', 2550, 1605, 'm2', 0),
  ('metal', 'Sheet metal', 2, 0, '#A9B0B8', 2500, 1250, 'sheet', 0),
  ('plastic', 'Plastic', 3, 0, '#E4E6E9', 3050, 1560, 'sheet', 0),
  ('acrylic', 'Acrylic', 3, 0, '#DCEAFB', 3050, 2050, 'm2', 0),
  ('composite-panel', 'Composite panel', 3, 0, '#4A4F57', 3050, 1500, 'sheet', 0);
--> statement-breakpoint
INSERT INTO `edge_band_types`
  (`id`, `name`, `thickness_mm`, `width_mm`, `roll_length_m`, `is_archived`)
VALUES
  ('melamine-0.4', 'Melamine', 0.4, 22, 50, 0),
  ('abs-1', 'ABS', 1, 22, 50, 0),
  ('abs-2', 'ABS', 2, 22, 50, 0);
