-- Up Migration

-- Returns a Bloom filter of every substring of one to three characters in the words of search_text. If a text contains
-- a term, its signature has every bit of the term's signature. The bits of trigrams come first, being the most selective.
-- Stored signatures depend on this definition: a migration that changes it must also compute them again.
create function compute_search_signature(search_text text) returns bit(1020)
language plpgsql immutable strict parallel safe as $$
declare
  -- Both counts are prime, so that a remainder is a good hash.
  trigram_bit_count constant integer := 601;
  other_bit_count constant integer := 419;
  -- A substring is read as a number whose digits are its code points, which are below 2^21.
  radix constant bigint := 2097152;
  signature bit(1020) := 0::bit(1020);
  current_character text;
  -- The last three code points of the current word; 0 before its start.
  first_code bigint := 0;
  second_code bigint := 0;
  third_code bigint := 0;
begin
  foreach current_character in array string_to_array(search_text, null) loop
    if current_character = ' ' then
      second_code := 0;
      third_code := 0;
      continue;
    end if;
    first_code := second_code;
    second_code := third_code;
    third_code := ascii(current_character);
    signature := set_bit(
      set_bit(signature, trigram_bit_count + (third_code % other_bit_count)::integer, 1),
      trigram_bit_count + ((second_code * radix + third_code) % other_bit_count)::integer, 1);
    if first_code > 0 then
      signature := set_bit(
        signature, (((first_code * radix + second_code) * radix + third_code) % trigram_bit_count)::integer, 1);
    end if;
  end loop;
  return signature;
end
$$;

drop index search_entries_user_id_idx;

alter table search_entries
  add column signature bit(1020) not null generated always as (compute_search_signature(search_text)) stored;

-- A search scans this index alone, and reads the table only for the entries whose signature matches.
create index search_entries_user_id_idx on search_entries (user_id, sent_at desc, item_id) include (signature);

-- An index-only scan still reads the pages that changed since the last vacuum, by default up to a fifth of the table.
alter table search_entries set (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);

-- Down Migration

alter table search_entries reset (autovacuum_vacuum_scale_factor, autovacuum_vacuum_insert_scale_factor);

drop index search_entries_user_id_idx;
alter table search_entries drop column signature;
drop function compute_search_signature;

create index search_entries_user_id_idx on search_entries (user_id, sent_at desc, item_id);
