CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint

-- Removes case, accents and the punctuation of names, phone numbers and addresses.
-- A generated column needs IMMUTABLE, which unaccent() itself is not.
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(lower(unaccent('unaccent'::regdictionary, value)), '[''.,()+#/-]', '', 'g');
