-- Up Migration

-- A version from an export that lacks some of the item's context and adds no message to it.
-- It ranks below every other version of its lineage.
alter table items add column is_partial boolean not null default false;

-- Down Migration

alter table items drop column is_partial;
